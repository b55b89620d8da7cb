import type { Route } from './route';

export const historyRoutes = {
  listSessions: ['GET', '/venues/:id/sessions', 'member'],
  getSessionSummary: ['GET', '/venues/:id/session-summary', 'member'],
  getSessionReport: ['GET', '/venues/:id/sessions/:sessionId', 'member'],
  changeSession: ['PATCH', '/venues/:id/sessions/:sessionId', 'member'],
  strikeRecount: ['POST', '/venues/:id/recounts/:eventId/strike', 'admin'],
  getWeekPattern: ['GET', '/venues/:id/week-pattern', 'member'],
  listEvents: ['GET', '/venues/:id/events', 'member'],
  getAnalytics: ['GET', '/venues/:id/analytics', 'member'],
  exportEvents: ['GET', '/venues/:id/export/events.csv', 'member'],
  exportSessions: ['GET', '/venues/:id/export/sessions.csv', 'member'],
  exportNights: ['GET', '/venues/:id/export/nights.csv', 'member'],
  exportAllNights: ['GET', '/export/nights.csv', 'user'],
} as const satisfies Record<string, Route>;
