export { DeferredScan as default } from '@/routes/line/route';
