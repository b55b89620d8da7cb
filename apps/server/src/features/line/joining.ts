import { CODE_LENGTH } from '@vqc/models/limits';
import { lineFullRefusal } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { badInput, refused } from '../../core/refusals';
import { randomCode } from '../../core/secrets';
import type { TicketRow } from '../../db/tables';
import { lineFigures } from '../../domain/line/views';

interface Party {
  partySize?: number;
  pushTarget?: string | null;
}

type FreshTicket = Pick<
  TicketRow,
  | 'token'
  | 'status'
  | 'calledAt'
  | 'groupNo'
  | 'expiresAt'
  | 'endedAt'
  | 'expiryCause'
  | 'scanEventId'
>;

/** How every ticket starts, whoever holds it. */
export function freshTicket(): FreshTicket {
  return {
    token: randomCode(CODE_LENGTH.token),
    status: 'waiting',
    calledAt: null,
    groupNo: null,
    expiresAt: null,
    endedAt: null,
    expiryCause: null,
    scanEventId: null,
  };
}

/** Puts a party at the back of the line. With no guest, it is a paper ticket. */
export function issueTicket(draft: Draft, customerId: string | null, party: Party): TicketRow {
  const { venue, line } = draft.state;
  const { partySize = 1, pushTarget = null } = party;
  const full = lineFullRefusal(line.waiting);
  if (full) throw refused(full.code, full.message);
  if (partySize > venue.maxPartySize) {
    throw badInput('partySize', `partySize can be at most ${venue.maxPartySize} at this venue`);
  }

  let number = venue.lastNumber + 1;
  while (line.holdsNumber(number)) number += 1;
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
    ...freshTicket(),
  });
}

export function join(draft: Draft, customerId: string, party: Party): TicketRow {
  const held = draft.state.line.ofGuest(customerId);
  if (held) return held;
  const { refusal } = lineFigures(draft.state);
  if (refusal) throw refused(refusal.code, refusal.message);
  return issueTicket(draft, customerId, party);
}
