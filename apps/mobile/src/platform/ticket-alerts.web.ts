import { createBrowserAlerts } from '@vqc/ui/browser-alerts';
import type { TicketLink } from '@vqc/ui/notification-click';
import { router } from 'expo-router';
import { ticketPath } from '@/lib/guest';
import { useWords } from '@/lib/guest-words';

export const ticketAlerts = createBrowserAlerts(
  useWords.getState,
  ({ venueId }) => `/app${ticketPath(venueId)}`,
);

// The service worker's word that a notification was tapped.
navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<TicketLink>) =>
  router.navigate(ticketPath(data.venueId)),
);
