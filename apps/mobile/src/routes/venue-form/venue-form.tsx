import type { Result } from '@vqc/api';
import type { NewVenue, Venue } from '@vqc/models';
import { createVenueOnce } from '@vqc/stores/account/new-venue';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { api, venueList } from '@/lib/stores';
import { VenueForm } from './components/form';

export function NewVenueScreen(): ReactNode {
  const { venues, createRefusal } = useStore(venueList);
  const administered = venues?.find(({ role }) => role === 'admin')?.id;
  const [create] = useState(() => createVenueOnce(api));
  const [sent, setSent] = useState(false);
  useFocusEffect(
    useCallback(() => {
      venueList.refresh();
    }, []),
  );

  function save(settings: NewVenue): Promise<Result<Venue>> {
    setSent(true);
    return create(settings);
  }

  function open(venue: Venue): void {
    venueList.remember(venue);
    router.replace(venuePath(venue.id, 'counter'));
  }

  // Once the form has been sent, the venue that fills the plan may be this very one.
  if (createRefusal && !sent) {
    return (
      <Screen title="New venue" back="/venues">
        <Refusal error={{ ...createRefusal, status: 403 }} planVenueId={administered} />
      </Screen>
    );
  }
  return (
    <VenueForm
      title="New venue"
      back="/venues"
      saveLabel="Create venue"
      planVenueId={administered}
      save={save}
      onSaved={open}
    />
  );
}

export function EditVenueScreen(): ReactNode {
  const open = useOpenVenue();
  const venue = useVenue((current) => current);

  function showCounter(saved: Venue): void {
    open.venue.takeSettings(saved);
    router.dismissTo(venuePath(venue.id, 'counter'));
  }

  return (
    <VenueForm
      title="Edit venue"
      back={venuePath(venue.id, 'settings')}
      saveLabel="Save"
      venue={venue}
      save={(_settings, changed) => api.changeVenue({ id: venue.id }, changed)}
      onSaved={showCounter}
    />
  );
}
