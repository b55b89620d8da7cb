import type { ScanResult } from '@vqc/models';
import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { badInput, refused } from '../../core/refusals';
import { iso } from '../../core/time';
import { eventsNamed } from '../../db/opening';
import type { EventRow, TicketRow } from '../../db/tables';
import { doorOf } from '../../domain/count/doors';
import { madeAt, NO_DOOR, recordPress, recordUndo } from '../../domain/count/ledger';
import { positionOf } from '../../domain/line/views';
import { endTickets } from './endings';

export const UNKNOWN_TICKET: ScanResult = { result: 'invalid', reason: 'unknown' };

export interface Scan {
  userId: string;
  deviceId?: string;
  early?: boolean;
}

function resultFor(draft: Draft, ticket: TicketRow, verdict: ScanResult): ScanResult {
  const { id: ticketId, number, partySize } = ticket;
  return { ticketId, number, partySize, present: draft.state.counter.present, ...verdict };
}

async function scanEventOf(draft: Draft, ticket: TicketRow): Promise<EventRow> {
  const events = eventsNamed(await draft.query(), [String(ticket.scanEventId)]);
  return events.where('venueId', '=', ticket.venueId).executeTakeFirstOrThrow();
}

/** The one place that decides who gets in. The ticket and the count change together. */
export async function admit(
  draft: Draft,
  ticket: TicketRow | undefined,
  scan: Scan,
): Promise<ScanResult> {
  if (ticket?.venueId !== draft.venue.id) {
    return { ...UNKNOWN_TICKET, present: draft.state.counter.present };
  }
  const { status } = ticket;
  if (status === 'admitted') {
    const { at, deviceId } = await scanEventOf(draft, ticket);
    const usedDoor = draft.state.doors.get(deviceId)?.name ?? undefined;
    return resultFor(draft, ticket, {
      result: 'invalid',
      reason: 'used',
      usedAt: iso(at),
      usedDoor,
    });
  }
  if (status !== 'waiting' && status !== 'called') {
    return resultFor(draft, ticket, { result: 'invalid', reason: status });
  }
  const position = positionOf(draft.state, ticket);
  if (position && !scan.early) return resultFor(draft, ticket, { result: 'not-called', position });

  const { userId, deviceId = NO_DOOR } = scan;
  const author = { id: newId(), userId, deviceId, at: madeAt(draft, draft.now) };
  await recordPress(draft, author, 'scan', ticket.partySize);
  await endTickets(draft, [ticket], { status: 'admitted', scanEventId: author.id });
  if (deviceId !== NO_DOOR) {
    draft.putDoor({ ...doorOf(draft, deviceId), counting: 1, lastContactAt: draft.now });
  }
  return resultFor(draft, ticket, { result: 'admit' });
}

/** Replaces a scan with a smaller one at the same time. The first stays in the log, undone. */
export async function correctParty(
  draft: Draft,
  ticket: TicketRow,
  userId: string,
  partySize: number,
): Promise<ScanResult> {
  if (ticket.status !== 'admitted')
    throw refused('wrong_status', 'This ticket has not been admitted');
  if (partySize > ticket.partySize) {
    throw badInput('partySize', `partySize can be at most ${ticket.partySize}, as on the ticket`);
  }
  if (partySize < ticket.partySize) {
    const first = await scanEventOf(draft, ticket);
    const author = { id: newId(), userId, deviceId: first.deviceId, at: first.at };
    await recordPress(draft, author, 'scan', partySize);
    await recordUndo(draft, { ...author, id: newId(), at: madeAt(draft, draft.now) }, first);
    await draft.changeTickets([ticket], { partySize, scanEventId: author.id });
  }
  return resultFor(draft, ticket, { result: 'admit', partySize });
}
