export { SignInLinkRoute as default } from '@/routes/arrival/route';
