const OUTLIVES_UNLOAD_MS = 5000;

let isStarted = false;
let isTouched = false;

function touch(): void {
  isTouched = true;
}

/** A reload must cost nobody a press or typed text. */
function mayReload(): boolean {
  const isBareCounter =
    location.pathname.endsWith('/counter') && !document.querySelector('[aria-modal]');
  return isBareCounter && (document.hidden || !isTouched);
}

/**
 * Keeps the app on the device, and moves to a new release when the Counter is unused or out of
 * sight. Call it once the Counter is usable, so that the download never holds up a first visit.
 */
export async function keepOfflineCopy(): Promise<void> {
  // Browsers offer service workers only over HTTPS.
  if (isStarted || __DEV__ || !('serviceWorker' in navigator)) return;
  isStarted = true;
  addEventListener('pointerdown', touch, { capture: true });
  addEventListener('keydown', touch, { capture: true });

  const { serviceWorker } = navigator;
  let release = serviceWorker.controller;
  let isOutdated = false;
  const registration = await serviceWorker.register('/app/sw.js', { scope: '/' }).catch(() => null);
  if (!registration) return;

  function moveOn(): void {
    if (!mayReload()) return;
    if (isOutdated) location.reload();
    else registration?.waiting?.postMessage('take-over');
  }

  function watchInstall(): void {
    registration?.installing?.addEventListener('statechange', moveOn);
  }

  registration.addEventListener('updatefound', watchInstall);
  serviceWorker.addEventListener('controllerchange', () => {
    // The first worker holds the release that is already running.
    isOutdated = release !== null;
    release = serviceWorker.controller;
    moveOn();
  });
  document.addEventListener('visibilitychange', () => {
    // A page is also hidden as it unloads, when the next is already coming from the old release.
    if (document.hidden) setTimeout(moveOn, OUTLIVES_UNLOAD_MS);
    else registration.update().catch(() => {});
  });
  watchInstall();
  moveOn();
}
