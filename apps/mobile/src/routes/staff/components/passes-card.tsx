import type { Pass } from '@vqc/models';
import { formatAgo, formatDayAndTime } from '@vqc/ui/format';
import { passNames } from '@vqc/ui/roles';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { PassForm } from './pass-form';
import { PassHandout } from './pass-handout';
import { StaffRow } from './staff-row';

interface PassesCardProps {
  passes: Pass[];
  now: number;
  onChanged: () => void;
}

function describe({ kind, code, expiresAt, lastSeenAt }: Pass, now: number): string {
  return [
    passNames[kind],
    code && 'not used yet',
    lastSeenAt && `last seen ${formatAgo(lastSeenAt, now)}`,
    expiresAt && `until ${formatDayAndTime(expiresAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PassesCard({ passes, now, onChanged }: PassesCardProps): ReactNode {
  const { id } = useOpenVenue();
  const [shown, setShown] = useState<Pass | 'form' | null>(null);
  const [toRemove, setToRemove] = useState<Pass | null>(null);
  const removal = useAction((passId: string) => api.removePass({ id, passId }));

  function close(): void {
    setShown(null);
    setToRemove(null);
    removal.clearError();
    onChanged();
  }

  return (
    <Card label="Passes">
      <Prose tone="quiet">
        A pass sends the counter to any phone, with no email. Sensors and displays use them too.
      </Prose>
      <Button label="New pass" icon="qr" onPress={() => setShown('form')} />
      {passes.map((pass) => (
        <StaffRow key={pass.id} title={pass.name} detail={describe(pass, now)}>
          {pass.code && (
            <Button
              label="Show"
              icon="qr"
              accessibilityLabel={`Show ${pass.name}`}
              className="grow"
              onPress={() => setShown(pass)}
            />
          )}
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${pass.name}`}
            className="grow"
            onPress={() => setToRemove(pass)}
          />
        </StaffRow>
      ))}
      {shown && (
        <Sheet
          plainTitle={shown !== 'form'}
          title={shown === 'form' ? 'New pass' : shown.name}
          onClose={close}
        >
          {shown === 'form' && <PassForm onCreated={setShown} onLeave={close} />}
          {shown !== 'form' && <PassHandout pass={shown} onClose={close} />}
        </Sheet>
      )}
      {toRemove && (
        <ConfirmSheet
          danger
          title="Remove this pass?"
          message={`${toRemove.name} stops working at once. Presses not yet sent from there are dropped.`}
          confirmLabel="Remove"
          progress={removal}
          onConfirm={() => removal.run(toRemove.id).then((done) => done && close())}
          onClose={close}
        />
      )}
    </Card>
  );
}
