import { useEffect, useState } from 'react';

/**
 * react-native-web holds the focus in a modal, but leaves the modals beneath it readable, and
 * forgets the opener when a field inside takes the focus at once.
 */
export function useModalFocus(): void {
  const [before] = useState(() => ({
    opener: document.activeElement as HTMLElement | null,
    beneath: document.querySelectorAll<HTMLElement>('[aria-modal]:not([inert])'),
  }));
  useEffect(() => {
    for (const modal of before.beneath) modal.inert = true;
    return () => {
      for (const modal of before.beneath) modal.inert = false;
      before.opener?.focus();
    };
  }, [before]);
}
