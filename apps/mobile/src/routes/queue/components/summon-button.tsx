import type { LineTicket } from '@vqc/models';
import { peopleIn } from '@vqc/rules';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useNextCall } from '../use-call';
import { formatShortage } from '../wording';

interface SummonButtonProps extends ComponentProps<typeof Button> {
  /** The tickets that it turns green. */
  summons: LineTicket[];
  onAsk?: () => void;
}

/** A button that calls guests out of turn. It asks first when there is no room for them. */
export function SummonButton({ summons, onAsk, onPress, ...button }: SummonButtonProps): ReactNode {
  const { room } = useNextCall();
  const [asking, setAsking] = useState(false);
  const fits = summons.length === 0 || peopleIn(summons) <= room;

  function ask(): void {
    setAsking(true);
    onAsk?.();
  }

  function confirm(): void {
    setAsking(false);
    onPress();
  }

  return (
    <>
      <Button {...button} onPress={fits ? onPress : ask} />
      {asking && (
        <ConfirmSheet
          title="Not enough room"
          message={`This calls ${formatShortage({ group: summons, room })}. If everyone who is called comes, the venue goes over capacity.`}
          confirmLabel={`${button.label} anyway`}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
