export { QueueRoute } from '@/routes/queue/route';
export { TypedScan } from '@/routes/scan/components/typed-scan';
export { ScanRoute } from '@/routes/scan/route';
