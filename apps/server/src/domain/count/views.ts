import type { Count } from '@vqc/models';
import { iso, isoOrNull } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import { marksView } from './marks';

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
    offeredPastExits: venue.offeredPastExits || undefined,
    pausedAt: isoOrNull(venue.pausedAt) ?? undefined,
    historyVersion: venue.historyVersion,
    marks: marksView(deviceId === undefined ? undefined : state.doors.get(deviceId)),
  };
}
