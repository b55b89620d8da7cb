export { RootLayout as default } from '@/routes/root/route';
