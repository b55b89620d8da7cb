export { redirectSystemPath } from '@/lib/system-links';
