export { CounterRoute as default } from '@/routes/counter/route';
