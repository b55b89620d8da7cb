export { WelcomeRoute as default } from '@/routes/welcome/route';
