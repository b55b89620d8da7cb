import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal only lets it dim. */
export function keepAwake(): () => void {
  holds += 1;
  const tag = `hold-${holds}`;
  const active = activateKeepAwakeAsync(tag);
  active.catch(() => {});
  return () => {
    active.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
