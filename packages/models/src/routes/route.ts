/**
 * Who may make a call. `member` and `admin` are roles at the venue that the call is about;
 * `visitor` is a member or any guest.
 */
export type Access = 'anyone' | 'guest' | 'user' | 'visitor' | 'member' | 'admin';
export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export const PASS_KINDS = ['door', 'sensor', 'display'] as const;
export type PassKind = (typeof PASS_KINDS)[number];

/** After the access come the kinds of pass that may make the call too, at their own venue. */
export type Route = readonly [Method, path: string, Access, ...PassKind[]];
