import type { ReactNode } from 'react';
import { Panes } from '@/components/panes';
import { Screen } from '@/components/screen';
import { usePass } from '@/hooks/use-account';
import { useVenue } from '@/hooks/use-venue';
import { AccountCard } from '@/routes/account/account-card';
import { PassCard } from '@/routes/account/pass-card';
import { VenueSettingsCard } from '@/routes/venue-settings/venue-settings-card';
import { DeviceCard } from './components/device-card';

export function SettingsRoute(): ReactNode {
  const name = useVenue((venue) => venue.name);
  const pass = usePass();
  const standing = (
    <>
      {pass && <PassCard pass={pass} />}
      {!pass && <VenueSettingsCard />}
      {!pass && <AccountCard />}
    </>
  );
  return (
    <Screen wide label={name} title="Settings">
      <Panes first={<DeviceCard />} second={standing} />
    </Screen>
  );
}
