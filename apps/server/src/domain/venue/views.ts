import type { Venue, VenueSettings } from '@vqc/models';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { VenueRow } from '../../db/tables';
import { requireMember } from '../access/members';
import { planOf } from '../access/plans';
import type { Context } from '../context';
import { doorViews } from '../count/doors';
import { countView } from '../count/views';
import { lineSettingsView } from '../line/settings';
import { joinUrlOf } from '../line/views';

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
  const plan = await planOf(context.db, state.venue, context.now());
  return {
    ...settingsView(state.venue, context.publicUrl()),
    ...countView(state, deviceId),
    role: requireMember(state, userId, 'member').role,
    plan,
    doors: doorViews(state, context.now()),
  };
}
