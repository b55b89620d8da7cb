type VenuePage =
  'counter' | 'queue' | 'analytics' | 'staff' | 'settings' | 'edit' | 'plan' | 'scan';

export function venuePath<Page extends VenuePage>(
  venueId: string,
  page: Page,
): `/venues/${string}/${Page}` {
  return `/venues/${venueId}/${page}`;
}
