import { formatCount } from '@vqc/ui/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { Panes } from '@/components/panes';
import { Screen } from '@/components/screen';
import { useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { AccountCard } from '@/routes/account/account-card';
import { planNames } from '@/routes/plan/plans';
import { DeviceCard } from './components/device-card';

export function SettingsRoute(): ReactNode {
  const { id, name, role, plan, maxCapacity } = useVenue(
    ({ id, name, role, plan, maxCapacity }) => ({ id, name, role, plan, maxCapacity }),
  );
  const venueAndAccount = (
    <>
      <Card label="Venue">
        {role === 'admin' && (
          <>
            <LinkRow
              icon="edit"
              label="Edit venue"
              hint={`Capacity ${formatCount(maxCapacity)}, groups, time zone`}
              onPress={() => router.push(venuePath(id, 'edit'))}
            />
            <LinkRow
              icon="plan"
              label="Plan"
              hint={planNames[plan]}
              onPress={() => router.push(venuePath(id, 'plan'))}
            />
          </>
        )}
        <LinkRow icon="venue" label="All venues" onPress={() => router.dismissTo('/venues')} />
      </Card>
      <AccountCard />
    </>
  );
  return (
    <Screen wide label={name} title="Settings">
      <Panes first={<DeviceCard />} second={venueAndAccount} />
    </Screen>
  );
}
