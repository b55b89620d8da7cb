export { InviteRoute as default } from '@/routes/invite/route';
