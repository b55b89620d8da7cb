import { lazy, type ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';

// Both routes reach the history through one import, or all of it would join the first download.
const Analytics = lazy(async () => ({ default: (await import('./screens')).AnalyticsScreen }));
const Session = lazy(async () => ({ default: (await import('./screens')).SessionScreen }));

export function AnalyticsRoute(): ReactNode {
  return (
    <DeferredScreen>
      <Analytics />
    </DeferredScreen>
  );
}

export function SessionRoute(): ReactNode {
  return (
    <DeferredScreen>
      <Session />
    </DeferredScreen>
  );
}
