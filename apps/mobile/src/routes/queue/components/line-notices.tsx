import { isWalkedPast } from '@vqc/rules';
import { formatCount, formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, use } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useAction } from '@/hooks/use-action';
import { useSilentDoors } from '@/hooks/use-silent-doors';
import { useConnection, useVenue, useVenueFields } from '@/hooks/use-venue';
import { toastFailure } from '@/lib/toast';
import { useOpenLine, useQueueScreen } from '../use-line';
import { QueueStatusContext } from '../use-queue-status';
import { useSettings } from '../use-settings';
import { BurstNotices } from './burst-notices';

function HoldNotices(): ReactNode {
  const { changeHold } = useOpenLine().actions;
  const { held, notice } = useVenueFields('held', 'notice');
  const resume = useAction(() => toastFailure(changeHold({ held: false })));
  const clear = useAction(() => toastFailure(changeHold({ notice: null })));
  return (
    <>
      {held && (
        <Banner tone="wait" icon="pause" message="The line is on hold">
          <Button label="Resume" busy={resume.busy} onPress={resume.run} />
        </Banner>
      )}
      {Boolean(notice) && (
        <Banner compact icon="bell" message={`Guests see: ${notice}`}>
          <Button
            label="Clear"
            accessibilityLabel="Clear the notice"
            variant="plain"
            busy={clear.busy}
            onPress={clear.run}
          />
        </Banner>
      )}
    </>
  );
}

function AutoCallNotice(): ReactNode {
  const callAhead = useVenue((venue) => venue.callAhead);
  const warnings = useSilentDoors().map(([, warning]) => `${warning}.`);
  if (warnings.length === 0) {
    const message = callAhead ? 'Calling ahead' : 'Calling automatically';
    return <Banner tone="live" icon="call" message={message} />;
  }
  return (
    <Banner
      tone="wait"
      message={`Automatic calling waits while a door is silent. ${warnings.join(' ')} If it has closed, sign it off on the Counter.`}
    />
  );
}

function CallingNotice(): ReactNode {
  const settings = useSettings();
  const { isAdmin, running, stopped } = useVenue((venue) => ({
    isAdmin: venue.role === 'admin',
    running: venue.autoCall && !venue.held,
    stopped: venue.queueOpen && !venue.autoCall && ['auto', 'ahead'].includes(venue.usualCalling),
  }));
  if (running) return <AutoCallNotice />;
  if (!stopped) return null;
  return (
    <Banner tone="wait" message="A reset stopped automatic calling">
      {isAdmin && (
        <Button
          label="Start it again"
          busy={settings.saving}
          // Opening the queue goes back to the usual way of calling.
          onPress={() => settings.change({ queueOpen: true })}
        />
      )}
    </Banner>
  );
}

function GateNotice(): ReactNode {
  const settings = useSettings();
  const { openSheet } = useQueueScreen();
  const { isAdmin, open, gateChosen, walkedPast } = useVenue((venue) => ({
    isAdmin: venue.role === 'admin',
    open: venue.queueOpen,
    gateChosen: venue.gateChosen,
    walkedPast: isWalkedPast(venue),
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
          onPress={() => (gateChosen ? settings.change({ queueOpen: true }) : openSheet('gate'))}
        />
      </Banner>
    );
  }
  if (!walkedPast || !isAdmin) return null;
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

/** One at a time: the next shows once this party has been seen to. */
function NeverFitsNotice(): ReactNode {
  const { openSheet } = useQueueScreen();
  const maxCapacity = useVenue((venue) => venue.maxCapacity);
  const party = use(QueueStatusContext)?.neverFits;
  if (!party) return null;
  const number = formatTicketNumber(party.number);
  return (
    <Banner
      tone="wait"
      message={`${number} is a party of ${party.partySize} and can never fit: the capacity is ${formatCount(maxCapacity)}. Automatic calling passes over it.`}
    >
      <Button label={`Open ${number}`} onPress={() => openSheet(party)} />
    </Banner>
  );
}

export function LineNotices(): ReactNode {
  const offline = useConnection() === 'offline';
  if (offline) return <Banner icon="offline" message="No connection. The line may have moved." />;
  return (
    <>
      <HoldNotices />
      <GateNotice />
      <CallingNotice />
      <NeverFitsNotice />
      <BurstNotices />
    </>
  );
}
