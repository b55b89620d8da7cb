export { SensorRoute as default } from '@/routes/sensor/route';
