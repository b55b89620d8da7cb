export { PassRoute as default } from '@/routes/arrival/route';
