import { isLive } from '@vqc/rules';
import type { TicketRow } from '../db/tables';

/** Past this many changes at once, sorting their stretch afresh beats moving the list for each. */
const RESORT_FROM = 200;

const rising = (a: number, b: number): number => a - b;

/** A venue's live tickets, indexed so that no question about one walks the line. */
export class LiveTickets {
  private readonly bySeq = new Map<number, TicketRow>();
  private readonly byGuest = new Map<string, TicketRow>();
  private readonly byNumber = new Map<number, TicketRow>();
  private readonly calledBySeq = new Map<number, TicketRow>();
  private readonly onceLate = new Set<TicketRow>();
  /** Called tickets that a scan has told to wait by the door. */
  readonly atDoor = new Set<TicketRow>();
  private waitingSeqs: number[] = [];
  calledPeople = 0;

  get waiting(): number {
    return this.waitingSeqs.length;
  }

  get(seq: number): TicketRow | undefined {
    return this.bySeq.get(seq);
  }

  ofGuest(customerId: string): TicketRow | undefined {
    return this.byGuest.get(customerId);
  }

  holdsNumber(number: number): boolean {
    return this.byNumber.has(number);
  }

  /** In no particular order. */
  called(): TicketRow[] {
    return [...this.calledBySeq.values()];
  }

  /** How many waiting tickets joined before `seq`. */
  aheadOf(seq: number): number {
    let [low, high] = [0, this.waitingSeqs.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.waitingSeqs[middle] as number) < seq) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The waiting tickets from index `start` up to, but not including, `end`. */
  slice(start: number, end?: number): TicketRow[] {
    return this.seqs(start, end).map((seq) => this.bySeq.get(seq) as TicketRow);
  }

  seqs(start: number, end?: number): number[] {
    return this.waitingSeqs.slice(start, end);
  }

  /** The waiting tickets that calls pass over, because their guests are running late. */
  late(now: number): TicketRow[] {
    return [...this.onceLate].filter(({ lateUntil }) => Number(lateUntil) > now);
  }

  /** The next `count` waiting tickets that a call would take. */
  callable(now: number, count: number): TicketRow[] {
    const late = new Set(this.late(now));
    return this.slice(0, count + late.size)
      .filter((ticket) => !late.has(ticket))
      .slice(0, count);
  }

  /** Takes in the newest rows of some tickets; those that have ended leave. */
  apply(tickets: readonly TicketRow[]): void {
    const resort = tickets.length >= RESORT_FROM;
    for (const ticket of tickets) {
      const before = this.bySeq.get(ticket.seq);
      if (before) this.remove(before);
      if (isLive(ticket.status)) this.add(ticket);

      const waits = ticket.status === 'waiting';
      if (resort || waits === (before?.status === 'waiting')) continue;
      if (waits) this.waitingSeqs.splice(this.aheadOf(ticket.seq), 0, ticket.seq);
      else this.waitingSeqs.splice(this.aheadOf(ticket.seq), 1);
    }
    if (resort) this.resortAround(tickets.map(({ seq }) => seq).sort(rising));
  }

  private resortAround(changed: number[]): void {
    const seqs = this.waitingSeqs;
    const start = this.aheadOf(changed[0] as number);
    const end = this.aheadOf((changed.at(-1) as number) + 1);
    const stretch = [...new Set(seqs.slice(start, end).concat(changed))]
      .filter((seq) => this.bySeq.get(seq)?.status === 'waiting')
      .sort(rising);
    this.waitingSeqs = seqs.slice(0, start).concat(stretch, seqs.slice(end));
  }

  private add(ticket: TicketRow): void {
    this.bySeq.set(ticket.seq, ticket);
    this.byNumber.set(ticket.number, ticket);
    if (ticket.customerId) this.byGuest.set(ticket.customerId, ticket);
    if (ticket.status === 'waiting' && ticket.lateUntil !== null) this.onceLate.add(ticket);
    if (ticket.status !== 'called') return;
    if (ticket.atDoorAt !== null) this.atDoor.add(ticket);
    this.calledBySeq.set(ticket.seq, ticket);
    this.calledPeople += ticket.partySize;
  }

  private remove(ticket: TicketRow): void {
    const { seq, number, customerId } = ticket;
    this.bySeq.delete(seq);
    this.onceLate.delete(ticket);
    this.atDoor.delete(ticket);
    // A newer ticket in the same change may already have the number or the guest.
    if (this.byNumber.get(number) === ticket) this.byNumber.delete(number);
    if (customerId && this.byGuest.get(customerId) === ticket) this.byGuest.delete(customerId);
    if (this.calledBySeq.delete(seq)) this.calledPeople -= ticket.partySize;
  }
}
