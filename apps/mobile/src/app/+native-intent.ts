export { redirectSystemPath } from '@/platform/system-links';
