import { DOUBLE_TAP } from '@/lib/double-tap';
import type { Tap } from './double-tap';

/** Covers the spot for a moment, which also keeps a second tap from focusing a field there. */
export function guardSpot(tap: Tap): void {
  // `detail` counts the clicks, and a keyboard makes none.
  if ('detail' in tap && tap.detail === 0) return;
  const cover = document.body.appendChild(document.createElement('div'));
  cover.className = 'tap-cover';
  cover.style.cssText = `left:${tap.pageX}px;top:${tap.pageY}px;padding:${DOUBLE_TAP.reach}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  // Unlike a timer, this starts once a slow phone has drawn what the tap did.
  cover.animate(null, DOUBLE_TAP.ms).onfinish = () => cover.remove();
}

/** No second tap gets past the cover. */
export function isSecondTap(_tap: Tap): boolean {
  return false;
}
