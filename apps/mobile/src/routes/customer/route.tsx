import type { ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';
import { loadScreens } from './load-screens';

function guestRoute(name: 'FindScreen' | 'JoinScreen' | 'TicketScreen'): () => ReactNode {
  return () => (
    <DeferredScreen load={loadScreens}>
      {({ InGuestLanguage, [name]: GuestScreen }) => (
        <InGuestLanguage>
          <GuestScreen />
        </InGuestLanguage>
      )}
    </DeferredScreen>
  );
}

export const FindLineRoute = guestRoute('FindScreen');
export const JoinRoute = guestRoute('JoinScreen');
export const TicketRoute = guestRoute('TicketScreen');
