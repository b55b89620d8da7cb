export { CrashScreen as ErrorBoundary } from '@/routes/root/crash-screen';
export { RootLayout as default } from '@/routes/root/route';
