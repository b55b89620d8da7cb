export { DeferredQueue as default } from '@/routes/line/route';
