import { CODE_LENGTH } from '@vqc/models/limits';
import { lineFullRefusal } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { badInput, Refusal, refused } from '../../core/refusals';
import { randomCode } from '../../core/secrets';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { findBurst } from '../../domain/line/bursts';
import { forecastFor } from '../../domain/line/forecast';
import { lineFigures } from '../../domain/line/views';
import type { Origin } from './networks';

interface Party {
  partySize?: number;
  pushTarget?: string | null;
  burstId?: string;
}

/**
 * Puts a party at the back of the line. With no guest, it is a paper ticket.
 * `seen` is the venue as last committed, which has the forecast.
 */
export function issueTicket(
  draft: Draft,
  seen: VenueState,
  customerId: string | null,
  party: Party,
): TicketRow {
  const { venue, line } = draft.state;
  const { partySize = 1, pushTarget = null, burstId = null } = party;
  const full = lineFullRefusal(line.waiting, venue.maxWaiting);
  if (full) throw refused(full.code, full.message);
  if (partySize > venue.maxPartySize) {
    throw badInput('partySize', `The largest party at this venue is ${venue.maxPartySize}`);
  }

  let number = venue.lastNumber + 1;
  while (line.holdsNumber(number)) number += 1;
  const { turnAt } = forecastFor(seen, line.waiting + 1);
  return draft.addTicket({
    id: newId(),
    venueId: venue.id,
    sessionId: venue.sessionId,
    seq: venue.lastSeq + 1,
    number,
    customerId,
    partySize,
    pushTarget,
    joinedAt: draft.now,
    token: randomCode(CODE_LENGTH.token),
    status: 'waiting',
    calledAt: null,
    groupNo: null,
    expiresAt: null,
    atDoorAt: null,
    lateUntil: null,
    endedAt: null,
    expiryCause: null,
    scanEventId: null,
    turnAtJoining: turnAt === null ? null : Date.parse(turnAt),
    burstId,
  });
}

export function join(
  draft: Draft,
  seen: VenueState,
  customerId: string,
  party: Party,
  origin?: Origin,
): TicketRow {
  const held = draft.state.line.ofGuest(customerId);
  if (held) return held;
  const { refusal } = lineFigures(draft.state);
  if (refusal) throw refused(refusal.code, refusal.message);
  if (origin?.overLimit) {
    const message =
      'Too many tickets from this network. Switch to mobile data, or ask at the door.';
    throw new Refusal(429, 'network_limit', message);
  }
  const burstId = origin && findBurst(draft.venue, origin.burstId)?.id;
  return issueTicket(draft, seen, customerId, { ...party, burstId });
}
