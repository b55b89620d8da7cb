export { FindLineRoute as default } from '@/routes/find-line/route';
