import AsyncStorage from '@react-native-async-storage/async-storage';
import { createGuest } from '@vqc/stores/guest/guest';
import { serverUrl } from './stores';

/** Apart from any signed-in account: a ticket is never linked to an email. */
export const guest = createGuest({ baseUrl: serverUrl, storage: AsyncStorage });

/** The app returns to a held ticket once per launch, so that Back can still reach Welcome. */
export const launch = { ticketShown: false };

export function ticketPath(venueId: string): `/ticket?venue=${string}` {
  return `/ticket?venue=${venueId}`;
}
