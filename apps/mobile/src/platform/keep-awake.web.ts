export { keepAwake } from '@vqc/ui/wake-lock';
