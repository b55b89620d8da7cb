export { JoinRoute as default } from '@/routes/customer/route';
