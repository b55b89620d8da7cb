import type { Calling, Hold, LineSettings } from '@vqc/models';
import { callingOf } from '@vqc/rules';
import { isoOrNull } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { LineColumns, VenueRow } from '../../db/tables';
import { openBurstIds, withoutOpenBursts } from './bursts';

export const NEW_LINE: LineColumns = {
  queueOpen: 0,
  queueBelowCapacity: 0,
  gateChosen: 0,
  autoCall: 0,
  callAhead: 0,
  usualCalling: 'hand',
  maxWaiting: null,
  heldAt: null,
  notice: null,
  lineVersion: 0,
  lastSeq: 0,
  lastNumber: 0,
  lastGroupNo: 0,
  lineEnded: 0,
  lineEndedSeq: 0,
  callRounds: '[]',
  bursts: '[]',
  autoCallPausedUntil: null,
  dueAt: null,
};

const CALLING: Record<Calling, Partial<LineColumns>> = {
  hand: { autoCall: 0, callAhead: 0 },
  auto: { autoCall: 1, callAhead: 0 },
  ahead: { autoCall: 1, callAhead: 1 },
};

function callingAfter(changes: Partial<VenueRow>, line: LineColumns): Calling | undefined {
  const { autoCall, callAhead, queueOpen } = changes;
  if (autoCall === undefined && callAhead === undefined) {
    return queueOpen && !line.autoCall ? line.usualCalling : undefined;
  }
  return callingOf({
    autoCall: (autoCall ?? line.autoCall) === 1,
    callAhead: (callAhead ?? (autoCall && line.callAhead)) === 1,
  });
}

/** A change of settings, with what follows from it for the line. */
export function withLineRules(changes: Partial<VenueRow>, line: LineColumns): Partial<VenueRow> {
  const calling = callingAfter(changes, line);
  // Otherwise newcomers would walk past the line each time that a group is called automatically.
  const queueBelowCapacity = changes.autoCall || changes.callAhead || changes.queueBelowCapacity;
  return {
    ...changes,
    ...(changes.queueOpen === 1 && { lineEnded: 0 }),
    ...(queueBelowCapacity !== undefined && { queueBelowCapacity, gateChosen: 1 }),
    ...(calling && { ...CALLING[calling], usualCalling: calling }),
  };
}

function withoutTonight(venue: VenueRow): Partial<LineColumns> {
  return { heldAt: null, notice: null, bursts: withoutOpenBursts(venue) };
}

export function endedLine(venue: VenueRow): Partial<LineColumns> {
  return {
    ...withoutTonight(venue),
    ...CALLING.hand,
    queueOpen: 0,
    lineEnded: 1,
    lineEndedSeq: venue.lastSeq,
    callRounds: '[]',
  };
}

/** A line outlives a reset, but the count of 0 must not summon everyone who is waiting. */
export function lineAfterReset({ venue, line }: VenueState): Partial<LineColumns> {
  const called = line.called();
  return {
    lastNumber: 0,
    lastGroupNo: called.reduce((last, ticket) => Math.max(last, ticket.groupNo ?? 0), 0),
    ...(line.waiting > 0 && CALLING.hand),
    ...(line.waiting + called.length === 0 && withoutTonight(venue)),
  };
}

export function holdView({ heldAt, notice }: VenueRow): Hold {
  return { held: heldAt !== null, heldAt: isoOrNull(heldAt), notice };
}

export function lineSettingsView(venue: VenueRow): LineSettings {
  return {
    ...holdView(venue),
    maxPartySize: venue.maxPartySize,
    queueOpen: venue.queueOpen === 1,
    queueBelowCapacity: venue.queueBelowCapacity === 1,
    gateChosen: venue.gateChosen === 1,
    autoCall: venue.autoCall === 1,
    callAhead: venue.callAhead === 1,
    usualCalling: venue.usualCalling,
    maxWaiting: venue.maxWaiting,
    lineEndedSeq: venue.lineEndedSeq,
    burstIds: openBurstIds(venue),
  };
}
