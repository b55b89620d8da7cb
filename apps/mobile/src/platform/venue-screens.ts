/** A phone's screens are all in its bundle. */
export async function loadVenueScreens(): Promise<void> {}
