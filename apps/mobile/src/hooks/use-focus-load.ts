import { type ApiError, isUnanswered, type Result } from '@vqc/api';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onForeground } from '@/platform/foreground';

const RETRY_MS = 8000;

/** The signal tells when the answer is no longer wanted. */
type Load<Data> = (signal: AbortSignal) => Promise<Result<Data>>;

interface Outcome<Data> {
  /** Null until the first answer. A failed reload keeps it, beside the error. */
  data: Data | null;
  error: ApiError | null;
}

export interface Loaded<Data> extends Outcome<Data> {
  reload: () => Promise<void>;
}

/**
 * Loads whenever the screen or the app comes to the front, and each `everyMs` while it is there.
 * Wrap `load` in `useCallback`: a new function is a new question, and the answer to the old one is
 * not shown for it.
 */
export function useFocusLoad<Data>(load: Load<Data>, everyMs?: number): Loaded<Data> {
  const [held, setHeld] = useState<Outcome<Data> & { load: Load<Data> }>();
  const latest = useRef<AbortController>(null);

  const reload = useCallback(async () => {
    latest.current?.abort();
    latest.current = new AbortController();
    const { signal } = latest.current;
    setHeld((before) => (before?.data ? before : undefined));
    const [error, data] = await load(signal);
    if (signal.aborted) return;
    setHeld((before) => ({
      load,
      error,
      data: data ?? (before?.load === load ? before.data : null),
    }));
  }, [load]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const timer = everyMs ? setInterval(reload, everyMs) : undefined;
      const stopListening = onForeground(reload);
      return () => {
        latest.current?.abort();
        clearInterval(timer);
        stopListening();
      };
    }, [reload, everyMs]),
  );

  // Figures that are marked as old renew themselves. An empty screen offers Try again instead.
  useEffect(() => {
    if (!held?.data || !held.error || !isUnanswered(held.error)) return;
    const timer = setTimeout(() => latest.current?.signal.aborted || reload(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [held, reload]);

  if (held?.load !== load) return { data: null, error: null, reload };
  return { data: held.data, error: held.error, reload };
}
