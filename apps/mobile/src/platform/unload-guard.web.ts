import { useEffect, useEffectEvent } from 'react';

/**
 * While something is unsaved, the browser asks before it reloads or closes the page, and its Back
 * button calls `onBack` instead of leaving. The router offers no way to refuse that button.
 */
export function useUnloadGuard(unsaved: boolean, onBack: () => void): void {
  const holdBack = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });

  useEffect(() => {
    if (!unsaved) return;
    const guarding = new AbortController();
    addEventListener('beforeunload', (event) => event.preventDefault(), guarding);
    window.navigation?.addEventListener('navigate', holdBack, guarding);
    return () => guarding.abort();
  }, [unsaved]);
}
