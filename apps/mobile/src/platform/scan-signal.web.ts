import { chime } from '@vqc/ui/chime';
import { buzzes, type Signal } from '@/lib/scan-signals';

const tunes: Record<Signal, Parameters<typeof chime>> = {
  admit: [[1047, 1568]],
  wait: [[659, 0, 659]],
  stop: [[247, 196, 196], 'square'],
};

export function giveSignal(signal: Signal): void {
  navigator.vibrate?.(buzzes[signal]);
  chime(...tunes[signal]).catch(console.warn);
}

/** Safari starts a page's sound only during a tap, and a camera's scan is none. */
export function unlockSignalOnTap(): () => void {
  const unlock = (): Promise<void> => chime([]).catch(console.warn);
  document.addEventListener('click', unlock, true);
  return () => document.removeEventListener('click', unlock, true);
}
