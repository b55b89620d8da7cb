import { object } from 'yup';
import { words } from '../fields';
import * as history from '../history';
import type { historyRoutes } from '../routes/history';
import { type CallSchemas, nothing } from './call';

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
  strikeRecount: {
    summary: 'Strike a mistaken recount out of the history',
    input: history.strikeRequestSchema,
    reply: nothing,
  },
  getWeekPattern: {
    summary: 'Read how full the venue is by weekday and hour',
    input: history.rangeQuerySchema,
    reply: history.weekPatternSchema,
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
  exportEvents: { summary: 'Export events', input: history.fileQuerySchema, reply: words },
  exportSessions: {
    summary: 'Export sessions',
    input: history.sortedFileQuerySchema,
    reply: words,
  },
  exportNights: { summary: 'Export nights', input: history.sortedFileQuerySchema, reply: words },
  exportAllNights: {
    summary: 'Export the nights of all your Pro venues',
    input: history.sortedFileQuerySchema,
    reply: words,
  },
} satisfies Record<keyof typeof historyRoutes, CallSchemas>;
