import type { ApiError, Result } from '@vqc/api';
import { useRef, useState } from 'react';

export interface Action<Args extends unknown[], Data> {
  /** Resolves to the data, or to null after a failure or while an earlier run is under way. */
  run: (...args: Args) => Promise<Data | null>;
  busy: boolean;
  error: ApiError | null;
  clearError: () => void;
}

/**
 * A call that a person starts, with its progress and failure. A double tap runs it once.
 * `onDone` follows a success.
 */
export function useAction<Args extends unknown[], Data>(
  call: (...args: Args) => Promise<Result<Data>>,
  onDone?: (data: Data) => void,
): Action<Args, Data> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const running = useRef(false);

  async function run(...args: Args): Promise<Data | null> {
    if (running.current) return null;
    running.current = true;
    setBusy(true);
    setError(null);
    const [failure, data] = await call(...args).finally(() => {
      running.current = false;
      setBusy(false);
    });
    setError(failure);
    if (!failure) onDone?.(data);
    return data;
  }

  return { run, busy, error, clearError: () => setError(null) };
}
