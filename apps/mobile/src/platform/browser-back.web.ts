// Back is given a spare history entry to use up, with the screen's own address. An unused spare is
// left in place: taking it away is a navigation, which would race with whatever the user does next.
import { useEffect, useEffectEvent } from 'react';

const takers: (() => void)[] = [];
/** The address of the spare entry, while it is the current one. */
let spareAt: string | null = null;

function keepSpare(): void {
  if (!history.state?.spare) history.pushState({ ...history.state, spare: true }, '');
  spareAt = location.href;
}

addEventListener('popstate', () => {
  const left = spareAt;
  const taker = takers.at(-1);
  spareAt = history.state?.spare ? location.href : null;
  taker?.();
  // By then a closed sheet has let go, and the router has set the address if the step was its own.
  setTimeout(() => {
    if (spareAt || location.href !== left) return;
    if (takers.length > 0) keepSpare();
    else if (!taker) history.back();
  });
});

/** While it is wanted, the browser's Back calls the newest `onBack` and stays on the screen. */
export function useBrowserBack(wanted: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!wanted) return;
    const taker = (): void => goBack();
    takers.push(taker);
    keepSpare();
    return () => {
      takers.splice(takers.indexOf(taker), 1);
    };
  }, [wanted]);
}
