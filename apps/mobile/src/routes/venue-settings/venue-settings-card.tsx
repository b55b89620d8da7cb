import { formatCount } from '@vqc/ui/format';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Card, Divider } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { useVenueFields } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { planNames } from '@/routes/plan/plans';
import { BoardKeySheet } from './board-key-sheet';
import { DeleteVenueSheet, LeaveVenueSheet } from './parting-sheets';

export function VenueSettingsCard(): ReactNode {
  const { id, role, plan, maxCapacity } = useVenueFields('id', 'role', 'plan', 'maxCapacity');
  const isAdmin = role === 'admin';
  const [sheet, setSheet] = useState<'board' | 'leave' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card label="Venue">
      {isAdmin && (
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
          <LinkRow icon="screen" label="Renew board address" onPress={() => setSheet('board')} />
        </>
      )}
      <LinkRow icon="venue" label="All venues" onPress={() => router.dismissTo('/venues')} />
      <Divider />
      <LinkRow icon="door" label="Leave venue" onPress={() => setSheet('leave')} />
      {isAdmin && <LinkRow icon="trash" label="Delete venue" onPress={() => setSheet('delete')} />}
      {sheet === 'board' && <BoardKeySheet onClose={close} />}
      {sheet === 'leave' && <LeaveVenueSheet onClose={close} />}
      {sheet === 'delete' && <DeleteVenueSheet onClose={close} />}
    </Card>
  );
}
