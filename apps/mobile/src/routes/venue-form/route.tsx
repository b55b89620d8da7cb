import type { Venue } from '@vqc/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AdminOnly } from '@/components/admin-only';
import { DeferredScreen } from '@/components/deferred-screen';
import { SignedIn } from '@/components/signed-in';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { api, venueList } from '@/lib/stores';

// Loaded on demand, to keep yup out of the code that a browser needs before it can count.
const loadForm = (): Promise<typeof import('./components/venue-form')> =>
  import('./components/venue-form');

export function NewVenueRoute(): ReactNode {
  const administered = useStore(
    venueList,
    ({ venues }) => venues?.find(({ role }) => role === 'admin')?.id,
  );

  function open(venue: Venue): void {
    venueList.remember(venue);
    router.replace(venuePath(venue.id, 'counter'));
  }

  return (
    <SignedIn>
      <DeferredScreen load={loadForm}>
        {({ VenueForm }) => (
          <VenueForm
            title="New venue"
            back="/venues"
            saveLabel="Create venue"
            planVenueId={administered}
            save={(settings) => api.createVenue(settings)}
            onSaved={open}
          />
        )}
      </DeferredScreen>
    </SignedIn>
  );
}

export function EditVenueRoute(): ReactNode {
  const open = useOpenVenue();
  const venue = useVenue((current) => current);

  function showCounter(saved: Venue): void {
    open.venue.takeSettings(saved);
    router.dismissTo(venuePath(venue.id, 'counter'));
  }

  return (
    <AdminOnly>
      <DeferredScreen load={loadForm}>
        {({ VenueForm }) => (
          <VenueForm
            title="Edit venue"
            back={venuePath(venue.id, 'settings')}
            saveLabel="Save"
            venue={venue}
            save={(_settings, changed) => api.changeVenue({ id: venue.id }, changed)}
            onSaved={showCounter}
          />
        )}
      </DeferredScreen>
    </AdminOnly>
  );
}
