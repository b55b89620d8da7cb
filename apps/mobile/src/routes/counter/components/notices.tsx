import { formatCount, formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useSilentDoors } from '../hooks/use-silent-doors';
import { useIsCurrent, useSync } from '../hooks/use-sync';

function OfflineBanner(): ReactNode {
  const isOffline = useSync() === 'offline';
  const count = usePresses(({ pending }) => (isOffline ? pending.length : null));
  if (count === null) return null;
  return <Banner icon="offline" message={`Offline — ${formatCount(count)} pending`} />;
}

interface NoticesProps {
  onReviewOffer: () => void;
}

/** Reasons to doubt the count, the most pressing first. */
export function Notices({ onReviewOffer }: NoticesProps): ReactNode {
  const { venue, presses } = useOpenVenue();
  const id = useVenue((current) => current.id);
  const offeredExits = useVenue((current) => current.offeredExits);
  const refused = usePresses(({ refusedLate }) => refusedLate);
  const atRisk = usePresses(({ unstored, stalled }) => unstored && stalled);
  const silentDoors = useSilentDoors();
  const isCurrent = useIsCurrent();

  async function dismissSilence(deviceId: string): Promise<void> {
    const [error, door] = await api.changeDoor({ id, deviceId }, { signOff: true });
    if (error) showToast(error.message, 'error');
    else venue.takeDoor(door);
  }

  return (
    <>
      <OfflineBanner />
      {atRisk && (
        <Banner tone="stop" message="Storage is full. Keep the app open until it is online." />
      )}
      {isCurrent &&
        silentDoors.map(([deviceId, warning]) => (
          <Banner compact key={deviceId} tone="wait" message={warning}>
            <IconButton
              variant="plain"
              icon="cross"
              label="Dismiss"
              onPress={() => dismissSilence(deviceId)}
            />
          </Banner>
        ))}
      {isCurrent && offeredExits > 0 && (
        <Banner
          compact
          tone="live"
          message={`${formatQuantity(offeredExits, 'refused exit')} can now be applied`}
        >
          <IconButton variant="plain" icon="forward" label="Review exits" onPress={onReviewOffer} />
        </Banner>
      )}
      {refused > 0 && (
        <Banner
          compact
          tone="wait"
          message={`${formatQuantity(refused, 'press', 'presses')} refused: already at 0`}
        >
          <IconButton
            variant="plain"
            icon="cross"
            label="Dismiss refusals"
            onPress={presses.acknowledgeRefused}
          />
        </Banner>
      )}
    </>
  );
}
