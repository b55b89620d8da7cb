export { TabsLayout as default } from '@/routes/tabs/route';
