export { ScanRoute as default } from '@/routes/scan/route';
