import { useEffect } from 'preact/hooks';
import { onReturn } from '@/lib/on-return';

/** Keeps the screen on where the browser allows it. Safari allows it only after a tap. */
export function useWakeLock(wanted: boolean): void {
  useEffect(() => {
    if (!wanted || !navigator.wakeLock) return;
    let lock = Promise.resolve<WakeLockSentinel | null>(null);

    function hold(): void {
      lock = lock
        .then((held) => (held && !held.released ? held : navigator.wakeLock.request()))
        .catch(() => null);
    }

    hold();
    // Hiding the page releases the lock.
    const stopListening = onReturn(hold);
    addEventListener('click', hold);
    return () => {
      stopListening();
      removeEventListener('click', hold);
      lock.then((held) => held?.release());
    };
  }, [wanted]);
}
