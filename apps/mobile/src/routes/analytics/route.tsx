import { lazy, type ReactNode, Suspense } from 'react';
import { Backdrop } from '@/components/backdrop';
import { LoadingState } from '@/components/states';

// Both routes reach the history through one import, or all of it would join the first download.
const Analytics = lazy(async () => ({ default: (await import('./screens')).AnalyticsScreen }));
const Session = lazy(async () => ({ default: (await import('./screens')).SessionScreen }));

const loading = (
  <Backdrop>
    <LoadingState />
  </Backdrop>
);

export function AnalyticsRoute(): ReactNode {
  return (
    <Suspense fallback={loading}>
      <Analytics />
    </Suspense>
  );
}

export function SessionRoute(): ReactNode {
  return (
    <Suspense fallback={loading}>
      <Session />
    </Suspense>
  );
}
