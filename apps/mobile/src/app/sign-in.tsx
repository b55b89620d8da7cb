export { SignInRoute as default } from '@/routes/sign-in/route';
