import type { Result } from '@vqc/api';
import { createActionIds } from '@vqc/stores/action-ids';
import { useState } from 'react';
import { type Action, useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';

/**
 * A call that must follow this device's pending presses. It gets an id that lasts through retries
 * with the same arguments.
 */
export function useCorrection<Args extends unknown[], Data>(
  call: (id: string, ...args: Args) => Promise<Result<Data>>,
): Action<Args, Data> {
  const { presses } = useOpenVenue();
  const [withId] = useState(createActionIds);
  return useAction(async (...args: Args): Promise<Result<Data>> => {
    const error = await presses.flush();
    if (error) return [error, null];
    return withId(JSON.stringify(args), (id) => call(id, ...args));
  });
}
