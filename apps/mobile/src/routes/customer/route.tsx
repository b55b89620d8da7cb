import { lazy, type ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';

// One chunk for both routes. Imported by each, it would join what every staff device loads.
const CustomerScreen = lazy(() => import('./screen'));

export function JoinRoute(): ReactNode {
  return (
    <DeferredScreen>
      <CustomerScreen show="join" />
    </DeferredScreen>
  );
}

export function TicketRoute(): ReactNode {
  return (
    <DeferredScreen>
      <CustomerScreen show="ticket" />
    </DeferredScreen>
  );
}
