export { QueueRoute as default } from '@/routes/queue/route';
