import { lazy, type ReactNode, Suspense } from 'react';
import { Backdrop } from '@/components/backdrop';
import { LoadingState } from '@/components/states';

// One chunk for both routes. Imported by each, it would join what every staff device loads.
const CustomerScreen = lazy(() => import('./screen'));

function customerRoute(show: 'join' | 'ticket'): ReactNode {
  const loading = (
    <Backdrop>
      <LoadingState />
    </Backdrop>
  );
  return (
    <Suspense fallback={loading}>
      <CustomerScreen show={show} />
    </Suspense>
  );
}

export function JoinRoute(): ReactNode {
  return customerRoute('join');
}

export function TicketRoute(): ReactNode {
  return customerRoute('ticket');
}
