import { onSuccess } from '@vqc/api';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import { isWalkedPast } from '@vqc/rules';
import { formatCount, formatQuantity, formatTime } from '@vqc/ui/format';
import type { IconName } from '@vqc/ui/icons';
import { router } from 'expo-router';
import type { Hue } from '@/components/tone';
import { usePass } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useSilentDoors } from '@/hooks/use-silent-doors';
import { useOpenVenue, usePresses, useVenue, useVenueFields } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { api } from '@/lib/stores';
import { toastFailure } from '@/lib/toast';
import { useIsCurrent, useSync } from './use-sync';

export interface NoticeAnswer {
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress: () => void;
}

export interface Notice {
  key: string;
  message: string;
  tone?: Hue;
  icon?: IconName;
  action?: { icon: IconName; label: string; onPress: () => void };
  /** Worded buttons, which stay in view however little room there is. */
  answers?: NoticeAnswer[];
}

const PASS_WARNING_MS = 30 * MINUTE_MS;

/** What this device knows by itself. */
function useDeviceNotices(): Notice[] {
  const isOffline = useSync() === 'offline';
  const { waiting, atRisk } = usePresses((state) => ({
    // Left out while online, where it changes twice with every press.
    waiting: isOffline ? state.pending.length : 0,
    atRisk: state.unstored && state.stalled,
  }));
  const timeZone = useVenue((venue) => venue.timeZone);
  const passEndsAt = Date.parse(usePass()?.expiresAt ?? '');
  const now = useNow(api.serverNow, passEndsAt ? 5 * SECOND_MS : DAY_MS);

  const notices: Notice[] = [];
  if (passEndsAt <= now) {
    const message = 'This pass has ended. New presses will not count.';
    notices.push({ key: 'pass', tone: 'stop', message });
  }
  if (atRisk) {
    const message = 'Storage is full. Keep the app open until online.';
    notices.push({ key: 'storage', tone: 'stop', message });
  }
  if (isOffline) {
    const message = `Offline — ${formatCount(waiting)} pending`;
    notices.push({ key: 'offline', icon: 'offline', message });
  }
  if (now < passEndsAt && passEndsAt - now <= PASS_WARNING_MS) {
    const message = `This pass ends at ${formatTime(passEndsAt, timeZone)}. Ask for a new one.`;
    notices.push({ key: 'pass', tone: 'wait', message });
  }
  return notices;
}

/** Reasons to doubt the count. */
function useCountNotices(onReviewOffer: () => void): Notice[] {
  const { id, deviceId: ownId, venue, presses } = useOpenVenue();
  const { offeredExits, pausedAt } = useVenueFields('offeredExits', 'pausedAt');
  const silentDoors = useSilentDoors();
  const newNight = useAction(async (start: boolean) => {
    await presses.flush();
    return toastFailure(api.answerNewNight({ id }, { start, deviceId: ownId }));
  }, venue.takeCount);

  const notices: Notice[] = [];
  if (pausedAt) {
    const disabled = newNight.busy;
    notices.push({
      key: 'night',
      tone: 'live',
      message: 'Start a new night?',
      answers: [
        { label: 'Yes', disabled, onPress: () => newNight.run(true) },
        { label: 'No', disabled, onPress: () => newNight.run(false) },
      ],
    });
  }
  for (const [deviceId, message] of silentDoors) {
    const onPress = (): unknown =>
      toastFailure(onSuccess(api.changeDoor({ id, deviceId }, { signOff: true }), venue.takeDoor));
    const action = { icon: 'cross', label: 'Dismiss', onPress } as const;
    notices.push({ key: `silent ${deviceId}`, tone: 'wait', message, action });
  }
  if (offeredExits > 0) {
    notices.push({
      key: 'offer',
      tone: 'live',
      message: `${formatQuantity(offeredExits, 'refused exit')} can now be applied`,
      action: { icon: 'forward', label: 'Review exits', onPress: onReviewOffer },
    });
  }
  return notices;
}

function useRefusalNotices(): Notice[] {
  const { presses } = useOpenVenue();
  const refused = usePresses(({ refusedLate }) => refusedLate.length);
  if (refused === 0) return [];
  return [
    {
      key: 'refused',
      tone: 'wait',
      message: `${formatQuantity(refused, 'press', 'presses')} refused: already at 0`,
      action: { icon: 'cross', label: 'Dismiss refusals', onPress: presses.acknowledgeRefused },
    },
  ];
}

function useLineNotices(): Notice[] {
  const { id, venue } = useOpenVenue();
  const { isAdmin, walkedPast, hasBurst } = useVenue((current) => ({
    isAdmin: current.role === 'admin',
    walkedPast: isWalkedPast(current),
    // A copy stored by an earlier release has no such list.
    hasBurst: current.waiting > 0 && current.burstIds?.length > 0,
  }));

  const notices: Notice[] = [];
  if (walkedPast) {
    const onPress = (): unknown =>
      toastFailure(
        onSuccess(api.changeVenue({ id }, { queueBelowCapacity: true }), venue.takeSettings),
      );
    notices.push({
      key: 'gate',
      tone: 'wait',
      message: `Newcomers are walking past the line${isAdmin ? '' : '. An administrator can let them join.'}`,
      answers: isAdmin ? [{ label: 'Let them join', onPress }] : undefined,
    });
  }
  if (isAdmin && hasBurst) {
    const onPress = (): void => router.navigate(venuePath(id, 'queue'));
    const action = { icon: 'forward', label: 'Review joins', onPress } as const;
    notices.push({ key: 'burst', tone: 'wait', message: 'Many joins from one network', action });
  }
  return notices;
}

/** The most pressing first. Those that rest on the server's word are shown only while it is fresh. */
export function useNotices(onReviewOffer: () => void): Notice[] {
  const heard = [...useCountNotices(onReviewOffer), ...useLineNotices()];
  return [...useDeviceNotices(), ...(useIsCurrent() ? heard : []), ...useRefusalNotices()];
}
