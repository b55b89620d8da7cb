export { FindLineRoute as default } from '@/routes/customer/route';
