import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useSilentDoors } from '@/hooks/use-silent-doors';
import { useConnection, useVenue } from '@/hooks/use-venue';
import { useSettings } from '../use-settings';

function AutoCallNotice(): ReactNode {
  if (useSilentDoors().length === 0) {
    return <Banner tone="live" icon="call" message="Calling automatically" />;
  }
  return <Banner tone="wait" message="Automatic calling waits while a door is silent" />;
}

function GateNotice(): ReactNode {
  const settings = useSettings();
  const { isAdmin, open, bypassed } = useVenue((venue) => ({
    isAdmin: venue.role === 'admin',
    open: venue.queueOpen,
    bypassed: venue.waiting > 0 && !venue.queueBelowCapacity && venue.present < venue.maxCapacity,
  }));

  if (!open && !isAdmin) {
    return <Banner icon="lock" message="The queue is closed. An administrator can open it." />;
  }
  if (!open) {
    return (
      <Banner icon="lock" message="The queue is closed">
        <Button
          label="Open queue"
          busy={settings.saving}
          onPress={() => settings.change({ queueOpen: true })}
        />
      </Banner>
    );
  }
  if (!bypassed || !isAdmin) return null;
  return (
    <Banner
      tone="wait"
      message="Below capacity, newcomers cannot join and are sent to the door, ahead of the line."
    >
      <Button
        label="Let them join"
        busy={settings.saving}
        onPress={() => settings.change({ queueBelowCapacity: true })}
      />
    </Banner>
  );
}

export function LineNotices(): ReactNode {
  const offline = useConnection() === 'offline';
  const autoCall = useVenue((venue) => venue.autoCall);
  if (offline) return <Banner icon="offline" message="No connection. The line may have moved." />;
  return (
    <>
      <GateNotice />
      {autoCall && <AutoCallNotice />}
    </>
  );
}
