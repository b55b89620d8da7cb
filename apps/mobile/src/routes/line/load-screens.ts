/** Queue and Scan load together. Apart, what they share would join the Counter's first load. */
export const loadLineScreens = (): Promise<typeof import('./screens')> => import('./screens');
