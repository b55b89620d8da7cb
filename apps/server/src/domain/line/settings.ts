import type { LineSettings } from '@vqc/models';
import type { LineColumns, VenueRow } from '../../db/tables';

export const NEW_LINE: LineColumns = {
  queueOpen: 0,
  queueBelowCapacity: 0,
  autoCall: 0,
  lineVersion: 0,
  lastSeq: 0,
  lastNumber: 0,
  lastGroupNo: 0,
  lineEndedSeq: 0,
  callTimes: '[]',
  autoCallPausedUntil: null,
  dueAt: null,
};

/** A change of settings, with what follows from it for the line. */
export function withLineRules(changes: Partial<VenueRow>): Partial<VenueRow> {
  // Otherwise newcomers would walk past the line each time that a group is called.
  return changes.autoCall ? { ...changes, queueBelowCapacity: 1 } : changes;
}

export function lineSettingsView(venue: VenueRow): LineSettings {
  return {
    maxPartySize: venue.maxPartySize,
    queueOpen: venue.queueOpen === 1,
    queueBelowCapacity: venue.queueBelowCapacity === 1,
    autoCall: venue.autoCall === 1,
  };
}
