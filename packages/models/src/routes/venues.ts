import type { Route } from './route';

export const venueRoutes = {
  listVenues: ['GET', '/venues', 'user'],
  createVenue: ['POST', '/venues', 'user'],
  getVenue: ['GET', '/venues/:id', 'visitor', 'door', 'display'],
  changeVenue: ['PATCH', '/venues/:id', 'admin'],
  changeJoinCode: ['POST', '/venues/:id/join-code', 'admin'],
  changeBoardKey: ['POST', '/venues/:id/board-key', 'admin'],
  deleteVenue: ['DELETE', '/venues/:id', 'admin'],
} as const satisfies Record<string, Route>;
