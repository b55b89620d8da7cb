// Serves the app from the device, so that it opens with no network. Calls and guest pages pass by.
import { openTicketOnClick } from '@vqc/ui/notification-click';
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

openTicketOnClick(self);
