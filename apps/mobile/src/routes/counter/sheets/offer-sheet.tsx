import { formatCount, formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useCorrection } from '../hooks/use-correction';
import { Figures } from './figures';

interface OfferSheetProps {
  onClose: () => void;
}

export function OfferSheet({ onClose }: OfferSheetProps): ReactNode {
  const { id: venueId, deviceId, venue } = useOpenVenue();
  const exits = useVenue(({ offeredExits }) => offeredExits);
  const pastExits = useVenue(({ offeredPastExits = 0 }) => offeredPastExits);
  const present = usePresses((state) => state.present);
  const settle = useCorrection(
    'Your answer',
    ({ id }, apply: boolean) => api.settleExits({ id: venueId }, { id, apply, deviceId }),
    venue.takeCount,
  );

  // Another door may answer first.
  useEffect(() => {
    if (exits === 0) onClose();
  }, [exits, onClose]);

  return (
    <Sheet title="Apply refused exits?" onClose={onClose}>
      <Prose tone="quiet">
        People were counted out while the counter said 0. A door that was offline has since reported
        earlier entries, so those exits were probably real.
      </Prose>
      {pastExits > 0 && (
        <Prose tone="quiet">
          {formatQuantity(pastExits, 'exit')} from before the last reset or recount would change
          only the totals.
        </Prose>
      )}
      <Figures
        of={{
          'Inside now': formatCount(present),
          After: formatCount(Math.max(0, present - exits + pastExits)),
        }}
      />
      <Refusal error={settle.error} />
      <Button
        label={`Apply ${formatQuantity(exits, 'exit')}`}
        variant="primary"
        busy={settle.busy}
        onPress={() => settle.run(true)}
      />
      <Button label="Keep the count" onPress={() => settle.run(false)} />
    </Sheet>
  );
}
