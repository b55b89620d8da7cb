import type { Result } from '@vqc/api';
import { type Attempt, createCorrection } from '@vqc/stores/counter/correction';
import { useEffect, useState } from 'react';
import { type Action, useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { showToast } from '@/lib/toast';

/**
 * A sheet's call that must follow this device's pending presses. Closing the sheet calls it off, or
 * says that it is too late for `what`, as in "The reset".
 */
export function useCorrection<Args extends unknown[], Data>(
  what: string,
  call: (attempt: Attempt, ...args: Args) => Promise<Result<Data>>,
  onDone: (data: Data) => void,
): Action<Args, Data> {
  const { presses } = useOpenVenue();
  const [correction] = useState(() => createCorrection(presses));
  useEffect(
    () => () => {
      if (correction.cancel()) return;
      showToast(`Too late to cancel. ${what} was already sent, and may still go through.`, 'error');
    },
    [correction, what],
  );
  return useAction(
    (...args: Args) => correction.run(JSON.stringify(args), (attempt) => call(attempt, ...args)),
    onDone,
  );
}
