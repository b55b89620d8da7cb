import type { ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';

// Both routes reach the history through one import, or all of it would join the first download.
const loadScreens = (): Promise<typeof import('./screens')> => import('./screens');

export function AnalyticsRoute(): ReactNode {
  return (
    <DeferredScreen load={loadScreens}>
      {({ AnalyticsScreen }) => <AnalyticsScreen />}
    </DeferredScreen>
  );
}

export function SessionRoute(): ReactNode {
  return (
    <DeferredScreen load={loadScreens}>{({ SessionScreen }) => <SessionScreen />}</DeferredScreen>
  );
}
