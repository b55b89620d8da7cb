import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { ScannerKeysProps } from './scanner-keys';

/** Even a slow Bluetooth scanner leaves less between two keys. */
const LONGEST_GAP_MS = 500;
/** Fewer are stray keys, and the Enter after them is a person's. */
const SHORTEST_CODE = 6;

export const scannerNeedsSetting: boolean = false;

/** A scanner presses the keys of a US keyboard, whatever script the device is set to. */
function characterOf({ key, code }: KeyboardEvent): string {
  return key > '~' && code.startsWith('Key') ? code.slice(-1) : key;
}

// Kept here, because a result may open or close, and another listener take over, in mid-scan.
let burst = { text: '', at: 0 };

/** Hears a quick run of keys that ends in Enter, and keeps it from the pad and the focused button. */
export function ScannerKeys({ onCode }: ScannerKeysProps): ReactNode {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement)
      return;
    if (event.ctrlKey || event.metaKey || event.repeat) return;
    const text = event.timeStamp - burst.at < LONGEST_GAP_MS ? burst.text : '';
    const isEnd = event.key === 'Enter' && text.length >= SHORTEST_CODE;
    if (!isEnd && !(text ? /^.$/u : /^[\p{L}\d]$/u).test(event.key)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    burst = { text: isEnd ? '' : text + characterOf(event), at: event.timeStamp };
    if (isEnd) onCode(text);
  });

  useEffect(() => {
    const listening = new AbortController();
    document.addEventListener('keydown', onKeyDown, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
  return null;
}
