import type { ReactNode } from 'react';
import { AdminOnly } from '@/components/admin-only';
import { DeferredScreen } from '@/components/deferred-screen';
import { SignedIn } from '@/components/signed-in';

// Loaded on demand, to keep yup out of the code that a browser needs before it can count.
const loadForms = (): Promise<typeof import('./venue-form')> => import('./venue-form');

export function NewVenueRoute(): ReactNode {
  return (
    <SignedIn>
      <DeferredScreen load={loadForms}>{({ NewVenueScreen }) => <NewVenueScreen />}</DeferredScreen>
    </SignedIn>
  );
}

export function EditVenueRoute(): ReactNode {
  return (
    <AdminOnly>
      <DeferredScreen load={loadForms}>
        {({ EditVenueScreen }) => <EditVenueScreen />}
      </DeferredScreen>
    </AdminOnly>
  );
}
