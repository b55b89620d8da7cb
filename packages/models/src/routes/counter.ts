import type { Route } from './route';

export const counterRoutes = {
  press: ['POST', '/venues/:id/count', 'member', 'door', 'sensor'],
  pressBatch: ['POST', '/venues/:id/count/batch', 'member', 'door', 'sensor'],
  recount: ['POST', '/venues/:id/recount', 'member', 'door'],
  settleExits: ['POST', '/venues/:id/offered-exits', 'member', 'door'],
  reset: ['POST', '/venues/:id/reset', 'member', 'door'],
  answerNewNight: ['POST', '/venues/:id/new-night', 'member', 'door'],
  listDoors: ['GET', '/venues/:id/doors', 'member', 'door'],
  changeDoor: ['PATCH', '/venues/:id/doors/:deviceId', 'member', 'door'],
} as const satisfies Record<string, Route>;
