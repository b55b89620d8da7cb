import { formatCount, formatQuantity } from '@vqc/ui/format';
import type { IconName } from '@vqc/ui/icons';
import type { Hue } from '@/components/tone';
import { useSilentDoors } from '@/hooks/use-silent-doors';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useIsCurrent, useSync } from './use-sync';

export interface Notice {
  key: string;
  message: string;
  tone?: Hue;
  icon?: IconName;
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** Reasons to doubt the count, the most pressing first. */
export function useNotices(onReviewOffer: () => void): Notice[] {
  const { venue, presses } = useOpenVenue();
  const { id, offeredExits } = useVenue(({ id, offeredExits }) => ({ id, offeredExits }));
  const isOffline = useSync() === 'offline';
  const isCurrent = useIsCurrent();
  const { waiting, refused, atRisk } = usePresses((state) => ({
    // Left out while online, where it changes twice with every press.
    waiting: isOffline ? state.pending.length : 0,
    refused: state.refusedLate,
    atRisk: state.unstored && state.stalled,
  }));
  const silentDoors = useSilentDoors();

  async function dismissSilence(deviceId: string): Promise<void> {
    const [error, door] = await api.changeDoor({ id, deviceId }, { signOff: true });
    if (error) showToast(error.message, 'error');
    else venue.takeDoor(door);
  }

  const notices: Notice[] = [];
  if (atRisk) {
    const message = 'Storage is full. Keep the app open until online.';
    notices.push({ key: 'storage', tone: 'stop', message });
  }
  if (isOffline) {
    const message = `Offline — ${formatCount(waiting)} pending`;
    notices.push({ key: 'offline', icon: 'offline', message });
  }
  for (const [deviceId, message] of isCurrent ? silentDoors : []) {
    notices.push({
      key: `silent ${deviceId}`,
      tone: 'wait',
      message,
      action: { icon: 'cross', label: 'Dismiss', onPress: () => dismissSilence(deviceId) },
    });
  }
  if (isCurrent && offeredExits > 0) {
    notices.push({
      key: 'offer',
      tone: 'live',
      message: `${formatQuantity(offeredExits, 'refused exit')} can now be applied`,
      action: { icon: 'forward', label: 'Review exits', onPress: onReviewOffer },
    });
  }
  if (refused > 0) {
    notices.push({
      key: 'refused',
      tone: 'wait',
      message: `${formatQuantity(refused, 'press', 'presses')} refused: already at 0`,
      action: { icon: 'cross', label: 'Dismiss refusals', onPress: presses.acknowledgeRefused },
    });
  }
  return notices;
}
