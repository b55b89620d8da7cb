export { PlanRoute as default } from '@/routes/plan/route';
