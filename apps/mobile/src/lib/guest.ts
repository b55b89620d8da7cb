/** The app returns to a held ticket once per launch, so that Back can still reach Welcome. */
export const launch = { ticketShown: false };

export function ticketPath(venueId: string): `/ticket?venue=${string}` {
  return `/ticket?venue=${venueId}`;
}
