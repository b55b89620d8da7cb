import { useEffect } from 'react';
import { useBrowserBack } from './browser-back';

/**
 * While something is unsaved, the browser asks before it reloads or closes the page, and its Back
 * button calls `onBack` instead of leaving. An iPhone never asks, so keep the text in `useDraft`.
 */
export function useUnloadGuard(unsaved: boolean, onBack: () => void): void {
  useBrowserBack(unsaved, onBack);
  useEffect(() => {
    if (!unsaved) return;
    const guarding = new AbortController();
    addEventListener('beforeunload', (event) => event.preventDefault(), guarding);
    return () => guarding.abort();
  }, [unsaved]);
}
