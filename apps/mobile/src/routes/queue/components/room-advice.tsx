import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { useCall, useNextCall } from '../use-call';
import { formatPeople, formatShortage } from '../wording';

/** Says when the next group does not fit, and offers the call that would fill the room. */
export function RoomAdvice(): ReactNode {
  const next = useNextCall();
  const { room, group, groupFits, fitting } = next;
  const { busy, call } = useCall(true);
  const [confirming, setConfirming] = useState(false);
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
      <ConfirmSheet
        visible={confirming}
        title="Call all who fit?"
        message={`This calls up to ${most} at once, in order, and stops at the first party that does not fit.`}
        confirmLabel="Call them"
        busy={busy}
        onConfirm={async () => (await call()) && setConfirming(false)}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
