// Serves the app from the device, so that it opens with no network. Calls and guest pages pass by.
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(self.APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/app/index.html'), {
    allowlist: [/^\/app($|[/?])/],
  }),
);
registerRoute(new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/$/] }));

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
// A new release waits to be asked, because open pages still load their screens from the old one.
self.addEventListener('message', ({ data }) => {
  if (data === 'take-over') self.skipWaiting();
});

// A called guest's notification leads back to their ticket.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showPage(event.notification.data.url));
});

async function showPage(url) {
  const pages = await self.clients.matchAll({ type: 'window' });
  const page = pages.find((open) => open.url === url);
  await (page ? page.focus() : self.clients.openWindow(url));
}
