import { type NextCall, nextCall } from '@vqc/stores/line/line-list';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { useLine, useOpenLine } from './use-line';
import { announceCall, toastFailure } from './wording';

/** Whom each kind of call would take now. */
export function useNextCall(): NextCall {
  const venue = useVenue(({ maxCapacity, present, calledPeople, groupSize }) => ({
    maxCapacity,
    present,
    calledPeople,
    groupSize,
  }));
  const waiting = useLine((line) => line.waiting);
  return nextCall(waiting, venue);
}

interface Calling {
  busy: boolean;
  /** Says how it went in a toast, and resolves to whether anyone was called. */
  call: () => Promise<boolean>;
}

export function useCall(thoseWhoFit: boolean): Calling {
  const { actions } = useOpenLine();
  const { run, busy } = useAction(() => toastFailure(actions.call(thoseWhoFit)));

  async function call(): Promise<boolean> {
    const group = await run();
    if (group) announceCall(group);
    return group !== null;
  }

  return { busy, call };
}
