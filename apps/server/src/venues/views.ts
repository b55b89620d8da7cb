import type { Count, Venue, VenueSettings } from '@vqc/models';
import { planOf } from '../billing/plans';
import type { Context } from '../context';
import { doorViews } from '../counter/doors';
import { marksView } from '../counter/marks';
import type { VenueRow } from '../db/tables';
import { iso, isoOrNull } from '../time';
import { requireMember } from './access';
import type { VenueState } from './state';

export function joinUrlOf(venue: VenueRow, publicUrl: string): string {
  return `${publicUrl}/j/${venue.joinCode}`;
}

export function countView(state: VenueState, deviceId?: string): Count {
  const { counter, venue, line } = state;
  return {
    version: counter.version,
    present: counter.present,
    sessionEntries: counter.entries,
    sessionExits: counter.exits,
    sessionId: venue.sessionId,
    sessionStartedAt: iso(venue.sessionStartedAt),
    recountedAt: isoOrNull(venue.recountedAt),
    waiting: line.waiting,
    calledPeople: line.calledPeople,
    offeredExits: venue.offeredExits,
    historyVersion: venue.historyVersion,
    marks: marksView(deviceId === undefined ? undefined : state.doors.get(deviceId)),
  };
}

export function settingsView(venue: VenueRow, publicUrl: string): VenueSettings {
  return {
    id: venue.id,
    name: venue.name,
    maxCapacity: venue.maxCapacity,
    groupSize: venue.groupSize,
    arrivalWindowMin: venue.arrivalWindowMin,
    timeZone: venue.timeZone,
    dayStartHour: venue.dayStartHour,
    maxPartySize: venue.maxPartySize,
    queueOpen: venue.queueOpen === 1,
    queueBelowCapacity: venue.queueBelowCapacity === 1,
    autoCall: venue.autoCall === 1,
    joinCode: venue.joinCode,
    joinUrl: joinUrlOf(venue, publicUrl),
    posterUrl: `${publicUrl}/poster/${venue.joinCode}`,
    boardUrl: `${publicUrl}/board/${venue.boardKey}`,
    createdAt: iso(venue.createdAt),
  };
}

export async function venueView(
  context: Context,
  state: VenueState,
  userId: string,
  deviceId?: string,
): Promise<Venue> {
  const plan = await planOf(context.db, state.venue, context.now());
  return {
    ...settingsView(state.venue, context.publicUrl()),
    ...countView(state, deviceId),
    role: requireMember(state, userId, 'member').role,
    plan,
    doors: doorViews(state, context.now()),
  };
}
