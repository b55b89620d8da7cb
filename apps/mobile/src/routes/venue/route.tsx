import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { SignedIn } from '@/components/signed-in';
import { useOpenVenue } from '@/hooks/use-venue';
import { venueList } from '@/lib/stores';
import { VenueProvider } from './venue-provider';

export function VenueLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedIn venueId={id}>
      <VenueProvider key={id} venueId={id}>
        <VenueScreens />
      </VenueProvider>
    </SignedIn>
  );
}

/** Drawn only for a venue that did open, so a wrong link never becomes the one to start with. */
function VenueScreens(): ReactNode {
  const { id } = useOpenVenue();
  useFocusEffect(
    useCallback(() => {
      venueList.setState({ lastVenueId: id });
    }, [id]),
  );
  return <Stack screenOptions={{ headerShown: false }} />;
}
