export type GuestScreens = typeof import('./screens');

/** One chunk for all that a guest sees. Imported by each route, it would join what staff load. */
export async function loadScreens(): Promise<GuestScreens> {
  const screens = await import('./screens');
  await screens.restoreLanguage();
  return screens;
}
