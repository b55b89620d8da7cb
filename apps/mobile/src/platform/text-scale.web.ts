import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

function readScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
}

/** No event tells of a new text size, but a box that is sized by it changes. */
function watchScale(onChange: () => void): () => void {
  const gauge = document.body.appendChild(document.createElement('div'));
  gauge.style.cssText = 'position: fixed; width: 1rem';
  const observer = new ResizeObserver(onChange);
  observer.observe(gauge);
  return () => {
    observer.disconnect();
    gauge.remove();
  };
}

export function useTextScale(): number {
  return useSyncExternalStore(watchScale, readScale);
}

/** react-native-web ignores `maxFontSizeMultiplier`. Zooming the page still enlarges the text. */
export function growAtMost(points: number, times: number): object {
  return { style: { fontSize: `min(${points / USUAL_REM}rem, ${points * times}px)` } };
}
