import type { Route } from './route';

export const staffRoutes = {
  listMembers: ['GET', '/venues/:id/members', 'admin'],
  changeRole: ['PATCH', '/venues/:id/members/:memberId', 'admin'],
  removeMember: ['DELETE', '/venues/:id/members/:memberId', 'admin'],
  leaveVenue: ['POST', '/venues/:id/leave', 'member'],
  listInvites: ['GET', '/venues/:id/invites', 'admin'],
  createInvite: ['POST', '/venues/:id/invites', 'admin'],
  withdrawInvite: ['DELETE', '/venues/:id/invites/:code', 'admin'],
  previewInvite: ['POST', '/invites/preview', 'user'],
  acceptInvite: ['POST', '/invites/accept', 'user'],
  listPasses: ['GET', '/venues/:id/passes', 'admin'],
  createPass: ['POST', '/venues/:id/passes', 'admin'],
  removePass: ['DELETE', '/venues/:id/passes/:passId', 'admin'],
  acceptPass: ['POST', '/passes/accept', 'anyone'],
} as const satisfies Record<string, Route>;
