type VenuePage =
  'counter' | 'queue' | 'analytics' | 'staff' | 'settings' | 'edit' | 'plan' | 'scan';

export function venuePath<Page extends VenuePage>(
  venueId: string,
  page: Page,
): `/venues/${string}/${Page}` {
  return `/venues/${venueId}/${page}`;
}

export function sessionPath(
  venueId: string,
  sessionId: string,
): `/venues/${string}/sessions/${string}` {
  return `/venues/${venueId}/sessions/${sessionId}`;
}
