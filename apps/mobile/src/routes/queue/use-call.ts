import type { Group, LineTicket } from '@vqc/models';
import { isRunningLate, type NextCall, nextCall } from '@vqc/stores/line/line-list';
import { type Action, useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useVenue, useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { toastFailure } from '@/lib/toast';
import { useLine, useOpenLine } from './use-line';
import { announceCall } from './wording';

const LATENESS_STEP_MS = 5000;

/** The time that arrival windows go by. It stands still during a hold. */
export function useWindowClock(): number {
  const heldAt = useVenue((venue) => venue.heldAt);
  const now = useNow(api.serverNow);
  return heldAt ? Date.parse(heldAt) : now;
}

/** The waiting tickets that calls do not pass over. */
export function useCallable(): LineTicket[] {
  const now = useNow(api.serverNow, LATENESS_STEP_MS);
  return useLine((line) => line.waiting).filter((ticket) => !isRunningLate(ticket, now));
}

/** Whom each kind of call would take now. */
export function useNextCall(): NextCall {
  const venue = useVenueFields('maxCapacity', 'present', 'calledPeople', 'groupSize');
  return nextCall(useCallable(), venue);
}

/** Says how it went in a toast. */
export function useCall(thoseWhoFit: boolean): Action<[], Group> {
  const { actions } = useOpenLine();
  return useAction(() => toastFailure(actions.call(thoseWhoFit)), announceCall);
}
