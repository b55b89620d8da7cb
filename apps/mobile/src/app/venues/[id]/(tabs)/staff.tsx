export { StaffRoute as default } from '@/routes/staff/route';
