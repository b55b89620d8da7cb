const OUTLIVES_UNLOAD_MS = 5000;

// Browsers offer service workers only over HTTPS.
const workers = 'serviceWorker' in navigator && !__DEV__ ? navigator.serviceWorker : null;

let isStarted = false;
let isTouched = false;
let isOutdated = false;

function touch(): void {
  isTouched = true;
}

/** A reload must cost nobody a press or typed text. */
function moveOn(): void {
  const isBareCounter =
    location.pathname.endsWith('/counter') && !document.querySelector('[aria-modal]');
  if (isOutdated && isBareCounter && (document.hidden || !isTouched)) location.reload();
}

/** Notices when a newer release than this page's is on the device. Call it as the app starts. */
export function watchForRelease(): void {
  let release = workers?.controller;
  workers?.addEventListener('controllerchange', () => {
    // The first worker holds the release that is already running.
    isOutdated = Boolean(release);
    release = workers.controller;
    moveOn();
  });
}

/**
 * Keeps the app on the device, and moves to a new release when the Counter is unused or out of
 * sight. Call it once the Counter is usable, so that the download never holds up a first visit.
 */
export async function keepOfflineCopy(): Promise<void> {
  if (isStarted || !workers) return;
  isStarted = true;
  addEventListener('pointerdown', touch, { capture: true });
  addEventListener('keydown', touch, { capture: true });
  moveOn();

  const registration = await workers.register('/app/sw.js', { scope: '/' }).catch(() => null);
  document.addEventListener('visibilitychange', () => {
    // A page is also hidden as it unloads, and a reload then would undo the way out.
    if (document.hidden) setTimeout(moveOn, OUTLIVES_UNLOAD_MS);
    else registration?.update().catch(() => {});
  });
}
