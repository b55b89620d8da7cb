import { productName } from '@vqc/ui/mark';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Mark } from '@/components/mark';
import { Screen } from '@/components/screen';
import { Heading, Prose } from '@/components/text';
import { venuePath } from '@/lib/paths';
import { account, venueList } from '@/lib/stores';
import { serverUrlIsEditable } from '@/platform/server-url';
import { InviteCodeSheet } from '@/routes/invite/code-sheet';
import { HeldTickets } from './components/held-tickets';
import { ServerAddress } from './components/server-address';

export function WelcomeRoute(): ReactNode {
  const signedIn = useStore(account, ({ user }) => user !== null);
  const lastVenueId = useStore(venueList, (list) => list.lastVenueId);
  const [hasInvite, setHasInvite] = useState(false);

  if (signedIn)
    return <Redirect href={lastVenueId ? venuePath(lastVenueId, 'counter') : '/venues'} />;
  return (
    <Screen bare title={productName}>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-3 pt-2 pb-4">
          <Mark size={80} />
          <Heading level={1} className="max-w-full text-center">
            {productName}
          </Heading>
          <Prose tone="quiet" className="text-center">
            One count at every door, and a line that waits on its phone.
          </Prose>
        </View>
        <Card label="On the door" title="Count people in">
          <Button
            label="I run a venue"
            icon="venue"
            variant="primary"
            onPress={() => router.push('/sign-in')}
          />
          <Button label="I have an invite" icon="mail" onPress={() => setHasInvite(true)} />
        </Card>
        <Card label="Outside" title="Waiting to get in?">
          <Prose tone="quiet">No name, number or account needed.</Prose>
          <HeldTickets reopen />
          <Button label="Join a line" icon="qr" onPress={() => router.push('/join')} />
        </Card>
        {serverUrlIsEditable && <ServerAddress />}
      </View>
      {hasInvite && <InviteCodeSheet onClose={() => setHasInvite(false)} />}
    </Screen>
  );
}
