export { SessionRoute as default } from '@/routes/analytics/route';
