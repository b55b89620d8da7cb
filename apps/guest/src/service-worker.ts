// Lets a ticket open with no network, and brings it forward when its notification is tapped.
import { openTicketOnClick } from '@vqc/ui/notification-click';

declare const self: ServiceWorkerGlobalScope;
/** The page's script and styles, filled in by the build. */
declare const PAGE_FILES: string[];

const CACHE_PREFIX = 'vqc-guest:';
const CACHE = CACHE_PREFIX + PAGE_FILES.join();
const BARE_PAGE = '/guest/index.html';
/** One bar of signal hangs more often than it fails. */
const PATIENCE_MS = 2500;

async function keepFiles(): Promise<void> {
  await (await caches.open(CACHE)).addAll([BARE_PAGE, ...PAGE_FILES]);
  await self.skipWaiting();
}

async function dropOlderFiles(): Promise<void> {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function keptOrFetched(request: Request | string): Promise<Response> {
  return (await caches.match(request, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);
}

async function freshOrBarePage(request: Request): Promise<Response> {
  const fresh = await Promise.race([
    fetch(request).catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null)),
  ]);
  // An unknown code is a 404 with a page. A proxy's error has none.
  return fresh && (fresh.ok || fresh.status === 404) ? fresh : keptOrFetched(BARE_PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderFiles()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(freshOrBarePage(request));
  else if (PAGE_FILES.includes(new URL(request.url).pathname)) {
    event.respondWith(keptOrFetched(request));
  }
});

openTicketOnClick(self);
