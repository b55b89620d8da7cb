import type { ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';

// One chunk for both routes. Imported by each, it would join what every staff device loads.
const loadScreens = (): Promise<typeof import('./screens')> => import('./screens');

export function JoinRoute(): ReactNode {
  return <DeferredScreen load={loadScreens}>{({ JoinScreen }) => <JoinScreen />}</DeferredScreen>;
}

export function TicketRoute(): ReactNode {
  return (
    <DeferredScreen load={loadScreens}>{({ TicketScreen }) => <TicketScreen />}</DeferredScreen>
  );
}
