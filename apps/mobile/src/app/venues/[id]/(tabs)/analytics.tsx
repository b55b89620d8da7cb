export { AnalyticsRoute as default } from '@/routes/analytics/route';
