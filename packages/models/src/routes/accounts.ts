import type { Route } from './route';

export const accountRoutes = {
  requestCode: ['POST', '/auth/request-code', 'anyone'],
  verifyCode: ['POST', '/auth/verify', 'anyone'],
  verifyLink: ['POST', '/auth/link', 'anyone'],
  startGuest: ['POST', '/auth/anonymous', 'anyone'],
  signOut: ['POST', '/auth/sign-out', 'user', 'door'],
  deleteAccount: ['DELETE', '/account', 'user'],
  getPlan: ['GET', '/venues/:id/plan', 'admin'],
  verifyReceipt: ['POST', '/billing/verify', 'user'],
} as const satisfies Record<string, Route>;
