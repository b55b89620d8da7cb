import type { Count, Door, Venue, VenueSettings } from '@vqc/models';
import { supersedes } from '../versions';

/** A venue's three parts arrive separately, so each has a version of its own. */
export interface HeldVenue {
  venue: Venue;
  settingsVersion: number;
  doorsVersion: number;
}

export function hold(venue: Venue): HeldVenue {
  return { venue, settingsVersion: venue.version, doorsVersion: venue.version };
}

export function newestVersion({ venue, settingsVersion, doorsVersion }: HeldVenue): number {
  return Math.max(venue.version, settingsVersion, doorsVersion);
}

function countOf(from: Count): Count {
  return {
    version: from.version,
    present: from.present,
    sessionEntries: from.sessionEntries,
    sessionExits: from.sessionExits,
    sessionId: from.sessionId,
    sessionStartedAt: from.sessionStartedAt,
    recountedAt: from.recountedAt,
    waiting: from.waiting,
    calledPeople: from.calledPeople,
    offeredExits: from.offeredExits,
    offeredPastExits: from.offeredPastExits,
    pausedAt: from.pausedAt,
    historyVersion: from.historyVersion,
    marks: from.marks,
  };
}

export function withCount(held: HeldVenue, count: Count, heldWhenAsked?: number): HeldVenue {
  if (!supersedes(count, held.venue, heldWhenAsked)) return held;
  return { ...held, venue: { ...held.venue, ...countOf(count) } };
}

/** Takes everything but the count, the doors and the role. */
export function withSettings(
  held: HeldVenue,
  settings: VenueSettings & { version: number },
  heldWhenAsked?: number,
): HeldVenue {
  if (!supersedes(settings, { version: held.settingsVersion }, heldWhenAsked)) return held;
  const { venue } = held;
  return {
    ...held,
    venue: { ...venue, ...settings, ...countOf(venue), doors: venue.doors, role: venue.role },
    settingsVersion: settings.version,
  };
}

export function withDoors(
  held: HeldVenue,
  from: { doors: Door[]; version: number },
  heldWhenAsked?: number,
): HeldVenue {
  if (!supersedes(from, { version: held.doorsVersion }, heldWhenAsked)) return held;
  return { ...held, venue: { ...held.venue, doors: from.doors }, doorsVersion: from.version };
}

export function withFields(held: HeldVenue, fields: Partial<Venue>): HeldVenue {
  return { ...held, venue: { ...held.venue, ...fields } };
}
