export interface Bounds {
  min: number;
  max: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const BOUNDS = {
  venueName: { min: 1, max: 60 },
  doorName: { min: 0, max: 40 },
  sessionName: { min: 0, max: 60 },
  sessionNote: { min: 0, max: 500 },
  strikeReason: { min: 1, max: 200 },
  lineNotice: { min: 0, max: 140 },
  passName: { min: 1, max: 40 },
  passHours: { min: 1, max: 24 * 31 },
  maxCapacity: { min: 1, max: 100_000 },
  groupSize: { min: 1, max: 50 },
  arrivalWindowMin: { min: 5, max: 60 },
  partySize: { min: 1, max: 20 },
  dayStartHour: { min: 0, max: 23 },
  step: { min: 1, max: 20 },
  recount: { min: 0, max: 1_000_000 },
  pageSize: { min: 1, max: 500 },
  pressAgeMs: { min: 0, max: 3650 * DAY_MS },
} as const satisfies Record<string, Bounds>;

export const CODE_LENGTH = {
  signIn: 6,
  join: 6,
  invite: 8,
  boardKey: 20,
  token: 32,
  lastFour: 4,
} as const;

export const MAX_BATCH_PRESSES = 500;
export const MAX_LINE_LENGTH = 50_000;
/** Changing a whole long line in one commit would keep every door on the server waiting for seconds. */
export const MAX_TICKETS_AT_ONCE = 500;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_ANALYTICS_DAYS = 32;
export const FREE_PLAN = { venues: 1, members: 2, historyDays: 7 } as const;

export const DOOR_SILENT_AFTER_MS = MINUTE_MS;
export const DOOR_PACE_WINDOW_MS = 5 * MINUTE_MS;
