// Lets a ticket open with no network, and brings it forward when its notification is tapped.
import { openTicketOnClick } from '@vqc/ui/notification-click';

declare const self: ServiceWorkerGlobalScope;
/** The page's script, styles and messages, filled in by the build. */
declare const PAGE_FILES: string[];

const CACHE_PREFIX = 'vqc-guest:';
/** The page registers this script with its language as the query. */
const language = location.search.slice(1) || 'en';
const FILES = PAGE_FILES.map((file) => file.replace('LANGUAGE', language));
const CACHE = CACHE_PREFIX + FILES.join();
const BARE_PAGE = `/guest/${language}.html`;
/** One bar of signal hangs more often than it fails. */
const PATIENCE_MS = 2500;

async function keepFiles(): Promise<void> {
  await (await caches.open(CACHE)).addAll([BARE_PAGE, ...FILES]);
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
  // Only the product's own pages name their language and its clock: not a proxy's, nor a refusal.
  const isPage = ['content-language', 'x-server-time'].every((name) => fresh?.headers.has(name));
  return fresh && isPage ? fresh : keptOrFetched(BARE_PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderFiles()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(freshOrBarePage(request));
  else if (FILES.includes(new URL(request.url).pathname)) {
    event.respondWith(keptOrFetched(request));
  }
});

openTicketOnClick(self);
