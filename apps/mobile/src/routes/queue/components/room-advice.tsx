import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { peopleIn } from '@vqc/rules';
import type { NextCall } from '@vqc/stores/line/line-list';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { useCall, useNextCall } from '../use-call';
import { useLine } from '../use-line';
import { QueueStatusContext } from '../use-queue-status';
import { formatPeople, formatShortage } from '../wording';

/** Says when those who fit the venue are more than its doors can take at once. */
function DoorWarning({ room, fitting }: NextCall): ReactNode {
  const doorRoom = use(QueueStatusContext)?.doorRoom ?? Infinity;
  const waiting = useVenue((venue) => venue.waiting);
  // The screen holds only the front of a long line, and each ticket behind that is someone too.
  const behind = waiting - useLine((line) => line.waiting.length);
  const people = peopleIn(fitting) + Math.min(behind, MAX_TICKETS_AT_ONCE - fitting.length);
  if (Math.min(room, people) <= doorRoom) return null;

  const pace =
    doorRoom > 0
      ? `The doors can take about ${formatPeople(doorRoom)} just now.`
      : 'The doors are busy with those already called.';
  return (
    <Banner
      tone="wait"
      message={`${pace} The rest would crowd the entrance, and their tickets may expire there. Call a group at a time instead.`}
    />
  );
}

/** Says when the next group does not fit, and offers the call that would fill the room. */
export function RoomAdvice(): ReactNode {
  const next = useNextCall();
  const { room, group, groupFits, fitting } = next;
  const held = useVenue((venue) => venue.held);
  const { busy, run: call } = useCall(true);
  const [confirming, setConfirming] = useState(false);
  if (held) return null;
  const most =
    room > MAX_TICKETS_AT_ONCE ? `${MAX_TICKETS_AT_ONCE} tickets` : formatPeople(Math.max(0, room));

  return (
    <>
      {!groupFits && (
        <View role="status" className="flex-row items-center justify-center gap-2">
          <Icon name="warning" tone="wait" size={16} />
          <Prose tone="wait" size="xs" className="shrink">
            {`Next group is ${formatShortage(next)}`}
          </Prose>
        </View>
      )}
      {fitting.length > 0 && fitting.length !== group.length && (
        <Button
          label="Call those who fit"
          busy={busy}
          // A call cannot be taken back, so one that is larger than usual is asked about.
          onPress={() => (groupFits ? setConfirming(true) : call())}
        />
      )}
      {confirming && (
        <ConfirmSheet
          title="Call all who fit?"
          message={`This calls up to ${most} at once, in order, and stops at the first party that does not fit.`}
          confirmLabel="Call them"
          progress={{ busy }}
          onConfirm={async () => (await call()) && setConfirming(false)}
          onClose={() => setConfirming(false)}
        >
          <DoorWarning {...next} />
        </ConfirmSheet>
      )}
    </>
  );
}
