export { NotFoundRoute as default } from '@/routes/not-found/route';
