import { object } from 'yup';
import { words } from '../fields';
import * as history from '../history';
import type { historyRoutes } from '../routes/history';
import type { CallSchemas } from './call';

export const historyCalls = {
  listSessions: {
    summary: 'List ended sessions',
    input: history.sessionQuerySchema,
    reply: history.sessionPageSchema,
  },
  getSessionSummary: {
    summary: "Read a range's totals and the bars of its graph",
    input: history.summaryQuerySchema,
    reply: history.sessionSummarySchema,
  },
  getSessionReport: {
    summary: 'Read everything about one session',
    input: history.reportQuerySchema,
    reply: history.sessionReportSchema,
  },
  changeSession: {
    summary: 'Give a session a name and a note',
    input: history.sessionChangeSchema,
    reply: object({ name: words.nullable(), note: words.nullable() }),
  },
  listEvents: {
    summary: "List a day's events",
    input: history.eventQuerySchema,
    reply: history.eventPageSchema,
  },
  getAnalytics: {
    summary: 'Read occupancy per quarter and entries per hour',
    input: history.rangeQuerySchema,
    reply: history.analyticsSchema,
  },
  exportEvents: { summary: 'Export events', input: history.rangeQuerySchema, reply: words },
  exportSessions: {
    summary: 'Export sessions',
    input: history.sortedRangeQuerySchema,
    reply: words,
  },
} satisfies Record<keyof typeof historyRoutes, CallSchemas>;
