// Where a link or a tapped notification leads. The router loads this at launch, and only on a phone.
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { ticketPath } from '@/lib/guest';

/** What the router is given for a launch with no link, such as `queuecounter:///`. */
const NO_LINK = /^\w+:\/+$/;

/** The system remembers a tap until it is cleared, and it must not steer a later launch. */
function takeTap({
  notification,
}: Notifications.NotificationResponse): ReturnType<typeof ticketPath> {
  Notifications.clearLastNotificationResponse();
  return ticketPath(String(notification.request.content.data?.venueId));
}

Notifications.addNotificationResponseReceivedListener((tap) => router.navigate(takeTap(tap)));

export function redirectSystemPath({ path }: { path: string }): string {
  // The tap that launched the app came before the listener above.
  const tap = NO_LINK.test(path) && Notifications.getLastNotificationResponse();
  if (tap) return takeTap(tap);
  // The server's links name the browser app, under /app. A phone has the same screens at its root.
  return path.replace(/^(https?:\/\/[^/]+)?\/app(?:\/|$)/, '/');
}
