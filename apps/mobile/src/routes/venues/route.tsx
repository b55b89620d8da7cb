import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { InviteCodeForm } from '@/components/invite-code-form';
import { LinkRow } from '@/components/link-row';
import { Panes } from '@/components/panes';
import { Screen } from '@/components/screen';
import { SignedIn } from '@/components/signed-in';
import { EmptyState, NotLoaded } from '@/components/states';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { venueList } from '@/lib/stores';
import { AccountCard } from '@/routes/account/account-card';
import { InviteCodeSheet } from '@/routes/invite/code-sheet';
import { HeldTickets } from '@/routes/welcome/components/held-tickets';
import { AllVenues } from './components/all-venues';
import { VenuePages } from './components/venue-pages';

/** Only the cards that show have sockets, and the total is of all. */
const REFRESH_MS = 20_000;

const createVenue = (): void => router.push('/venues/new');

export function VenuesRoute(): ReactNode {
  return (
    <SignedIn>
      <Screen wide title="Your venues">
        <Panes first={<VenueCards />} second={<OtherWays />} />
      </Screen>
    </SignedIn>
  );
}

function VenueCards(): ReactNode {
  const { error, reload } = useFocusLoad(venueList.refresh, REFRESH_MS);
  const { venues, removed } = useStore(venueList);

  if (!venues) return <NotLoaded error={error} onRetry={reload} />;
  return (
    <>
      {removed.length > 0 && (
        <Banner tone="stop" icon="lock" message={`Access removed: ${removed.join(', ')}`}>
          <Button label="Dismiss" onPress={() => venueList.setState({ removed: [] })} />
        </Banner>
      )}
      {venues.length > 1 && <AllVenues venues={venues} stale={error !== null} />}
      <VenuePages venues={venues} />
      {venues.some(({ role }) => role === 'admin') && (
        <Button label="+ New venue" variant="primary" onPress={createVenue} />
      )}
      {venues.length === 0 && (
        <Card>
          <EmptyState
            icon="venue"
            title="No venues yet"
            message="Create your own, or join one with an invite."
          >
            <Button label="Create a venue" variant="primary" onPress={createVenue} />
            <Divider />
            <InviteCodeForm />
          </EmptyState>
        </Card>
      )}
    </>
  );
}

function OtherWays(): ReactNode {
  const venues = useStore(venueList, (list) => list.venues) ?? [];
  const [hasInvite, setHasInvite] = useState(false);
  const onlyStaff = venues.length > 0 && venues.every(({ role }) => role === 'staff');
  return (
    <>
      <Card>
        {venues.length > 0 && (
          <LinkRow icon="mail" label="I have an invite" onPress={() => setHasInvite(true)} />
        )}
        {onlyStaff && <LinkRow icon="venue" label="I run a venue" onPress={createVenue} />}
        <HeldTickets />
        <LinkRow icon="qr" label="Join a line" onPress={() => router.push('/join')} />
      </Card>
      <AccountCard />
      {hasInvite && <InviteCodeSheet onClose={() => setHasInvite(false)} />}
    </>
  );
}
