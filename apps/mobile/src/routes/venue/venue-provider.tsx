import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, NotLoaded } from '@/components/states';
import { usePass } from '@/hooks/use-account';
import { VenueContext } from '@/hooks/use-venue';
import { venueHub, venueList } from '@/lib/stores';
import { PassEnded } from './pass-ended';

interface VenueProviderProps {
  venueId: string;
  children: ReactNode;
}

/** Keeps one venue live, and shows its children from the moment that there is one to show. */
export function VenueProvider({ venueId, children }: VenueProviderProps): ReactNode {
  const [open] = useState(() => {
    const listed = venueList.getState().venues?.find(({ id }) => id === venueId);
    return venueHub().open(venueId, listed);
  });
  const pass = usePass();
  const hasVenue = useStore(open.venue, ({ venue }) => venue !== null);
  const removed = useStore(open.venue, (state) => state.removed);
  const ready = useStore(open.presses, (state) => state.ready);
  // A copy on the device outlasts any failure but the server's word that there is no such venue.
  const error = useStore(open.venue, (state) =>
    !state.venue || state.error?.status === 404 ? state.error : null,
  );

  useEffect(() => open.venue.watch(), [open]);
  useEffect(() => {
    if (removed) venueList.forget(venueId);
  }, [removed, venueId]);

  if (hasVenue && ready && !removed && !error) {
    return <VenueContext value={open}>{children}</VenueContext>;
  }
  const leave = (): void => router.replace('/venues');
  return (
    <Screen title="Venue" actions={!removed && !pass && <Button label="Venues" onPress={leave} />}>
      {removed && pass && <PassEnded pass={pass} />}
      {removed && !pass && (
        <EmptyState
          icon="lock"
          tone="stop"
          title="Access removed"
          message="An administrator has taken you off this venue, or it was deleted. A new invite lets you back in."
        >
          <Button label="Back to venues" variant="primary" onPress={leave} />
        </EmptyState>
      )}
      {!removed && <NotLoaded error={error} onRetry={open.venue.refresh} />}
    </Screen>
  );
}
