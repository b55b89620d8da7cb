export { TicketRoute as default } from '@/routes/customer/route';
