import type { ScanResult } from '@vqc/models';
import type { Draft } from '../../core/draft';
import { badInput, refused } from '../../core/refusals';
import { iso } from '../../core/time';
import { eventsNamed } from '../../db/opening';
import type { EventRow, TicketRow } from '../../db/tables';
import { recordUndo } from '../../domain/count/corrections';
import { authorNow, NO_DOOR, recordPress, recordScan } from '../../domain/count/ledger';
import { positionOf } from '../../domain/line/views';
import { mustWaitForRoom, waitByDoor } from './at-door';
import { callTickets } from './calling';
import { endTickets } from './endings';
import { canBeCalledAgain } from './second-chance';

export const UNKNOWN_TICKET: ScanResult = { result: 'invalid', reason: 'unknown' };

export interface Scan {
  userId: string;
  deviceId?: string;
  early?: boolean;
  anyway?: boolean;
}

function resultFor(draft: Draft, ticket: TicketRow, verdict: ScanResult): ScanResult {
  const { id: ticketId, number, partySize } = ticket;
  return { ticketId, number, partySize, present: draft.state.counter.present, ...verdict };
}

async function scanEventOf(draft: Draft, ticket: TicketRow): Promise<EventRow> {
  const events = eventsNamed(await draft.query(), [String(ticket.scanEventId)]);
  return events.where('venueId', '=', ticket.venueId).executeTakeFirstOrThrow();
}

async function alreadyUsed(draft: Draft, ticket: TicketRow): Promise<ScanResult> {
  const { at, deviceId } = await scanEventOf(draft, ticket);
  const usedDoor = draft.state.doors.get(deviceId)?.name ?? undefined;
  const use = {
    usedAt: iso(at),
    usedDoor,
    usedDeviceId: deviceId === NO_DOOR ? undefined : deviceId,
  };
  return resultFor(draft, ticket, { result: 'invalid', reason: 'used', ...use });
}

/** The ticket and the count change together. */
async function letIn(draft: Draft, ticket: TicketRow, scan: Scan): Promise<ScanResult> {
  const { userId, deviceId = NO_DOOR } = scan;
  const event = await recordScan(draft, { userId, deviceId }, ticket.partySize);
  await endTickets(draft, [ticket], { status: 'admitted', scanEventId: event.id });
  return resultFor(draft, ticket, { result: 'admit' });
}

async function scanWaiting(draft: Draft, ticket: TicketRow, scan: Scan): Promise<ScanResult> {
  if (scan.early) return letIn(draft, ticket, scan);
  const position = positionOf(draft.state, ticket) ?? undefined;
  return resultFor(draft, ticket, { result: 'not-called', position });
}

async function scanCalled(draft: Draft, ticket: TicketRow, scan: Scan): Promise<ScanResult> {
  if (scan.anyway || !mustWaitForRoom(draft.state, ticket)) return letIn(draft, ticket, scan);
  await waitByDoor(draft, [ticket]);
  return resultFor(draft, ticket, { result: 'not-called', reason: 'full', canAdmitAnyway: true });
}

/** The one place that decides who gets in. */
export async function admit(
  draft: Draft,
  ticket: TicketRow | undefined,
  scan: Scan,
): Promise<ScanResult> {
  if (ticket?.venueId !== draft.venue.id) {
    return { ...UNKNOWN_TICKET, present: draft.state.counter.present };
  }
  const { status } = ticket;
  if (status === 'called') return scanCalled(draft, ticket, scan);
  if (status === 'waiting') return scanWaiting(draft, ticket, scan);
  if (status === 'admitted') return alreadyUsed(draft, ticket);
  if (status === 'left') return resultFor(draft, ticket, { result: 'invalid', reason: status });

  const canAdmitAnyway = await canBeCalledAgain(draft, ticket);
  const [again] = canAdmitAnyway && scan.anyway ? await callTickets(draft, [ticket]) : [];
  if (again) return letIn(draft, again, scan);
  return resultFor(draft, ticket, { result: 'invalid', reason: status, canAdmitAnyway });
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
    throw badInput('partySize', `The ticket is for at most ${ticket.partySize}`);
  }
  if (partySize < ticket.partySize) {
    const first = await scanEventOf(draft, ticket);
    const user = { userId, deviceId: first.deviceId };
    const event = await recordPress(
      draft,
      { ...authorNow(draft, user), at: first.at },
      'scan',
      partySize,
    );
    await recordUndo(draft, authorNow(draft, user), first);
    await draft.changeTickets([ticket], { partySize, scanEventId: event.id });
  }
  return resultFor(draft, ticket, { result: 'admit', partySize });
}
