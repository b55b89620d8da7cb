const routeFiles = require.context('../app/venues', true, /\.tsx$/, 'lazy');

/**
 * Loads a venue's other screens ahead of the first tap, from the offline copy where there is one.
 * React holds back for 300 ms a screen whose code it had to wait for, however briefly.
 */
export async function loadVenueScreens(): Promise<void> {
  const offlineCopy = await navigator.serviceWorker?.ready;
  for (const file of routeFiles.keys()) {
    // A new release cannot take over while the old one's worker is kept busy.
    if (offlineCopy?.installing || offlineCopy?.waiting) return;
    // A screen that fails to come now is asked for again when it is opened.
    await routeFiles<Promise<unknown>>(file).catch(() => {});
  }
}
