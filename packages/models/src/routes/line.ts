import type { Route } from './route';

export const lineRoutes = {
  getLine: ['GET', '/queue/:joinCode', 'anyone'],
  getBoard: ['GET', '/boards/:key', 'anyone'],
  joinLine: ['POST', '/queue/join', 'guest'],
  getTicket: ['GET', '/tickets/:ticketId', 'guest'],
  leaveLine: ['POST', '/tickets/:ticketId/leave', 'guest'],
  listTickets: ['GET', '/venues/:id/tickets', 'member', 'door'],
  issueTicket: ['POST', '/venues/:id/tickets', 'member', 'door'],
  getPaperTicket: ['GET', '/venues/:id/tickets/:ticketId/paper', 'member', 'door'],
  correctParty: ['POST', '/venues/:id/tickets/:ticketId/party', 'member', 'door'],
  callGroup: ['POST', '/venues/:id/queue/call', 'member', 'door'],
  markNoShow: ['POST', '/venues/:id/queue/no-show', 'member', 'door'],
  undoNoShow: ['POST', '/venues/:id/queue/undo-no-show', 'member', 'door'],
  callAgain: ['POST', '/venues/:id/queue/call-again', 'member', 'door'],
  removeRange: ['POST', '/venues/:id/queue/remove', 'admin'],
  endLine: ['POST', '/venues/:id/queue/end', 'admin'],
  scan: ['POST', '/scan', 'user', 'door'],
  scanManually: ['POST', '/venues/:id/scan', 'member', 'door'],
} as const satisfies Record<string, Route>;
