import type { Display, Venue, VenueSettings } from '@vqc/models';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { VenueRow } from '../../db/tables';
import { requireMember } from '../access/members';
import { venuePlan } from '../access/plans';
import type { Context } from '../context';
import { doorViews } from '../count/doors';
import { countView } from '../count/views';
import { lineSettingsView } from '../line/settings';
import { joinUrlOf, lineFigures } from '../line/views';

export function settingsView(venue: VenueRow, publicUrl: string): VenueSettings {
  return {
    id: venue.id,
    name: venue.name,
    maxCapacity: venue.maxCapacity,
    groupSize: venue.groupSize,
    arrivalWindowMin: venue.arrivalWindowMin,
    timeZone: venue.timeZone,
    dayStartHour: venue.dayStartHour,
    dailyClose: venue.dailyClose === 1,
    ...lineSettingsView(venue),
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
  const plan = await venuePlan(context, state.venue);
  return {
    ...settingsView(state.venue, context.publicUrl()),
    ...countView(state, deviceId),
    role: requireMember(state, userId, 'member', context.now()).role,
    plan,
    doors: doorViews(state, context.now()),
  };
}

export function displayView(state: VenueState, publicUrl: string): Display {
  const { venue, counter, line } = state;
  const { accepting } = lineFigures(state);
  return {
    id: venue.id,
    name: venue.name,
    version: counter.version,
    present: counter.present,
    sessionEntries: counter.entries,
    sessionExits: counter.exits,
    maxCapacity: venue.maxCapacity,
    hasRoom: counter.present + line.calledPeople < venue.maxCapacity,
    joinCode: accepting ? venue.joinCode : null,
    joinUrl: accepting ? joinUrlOf(venue, publicUrl) : null,
  };
}
