import { type ApiError, isUnanswered, type Result, type Stream } from '@vqc/api';
import type { GuestEvent, LineFigures, Ticket } from '@vqc/models';
import {
  isBygone,
  isLive,
  isOfEarlierLine,
  mayComeBack,
  steadyLine,
  steadyTimes,
  ticketStage,
} from '@vqc/rules';
import type { StoreApi } from 'zustand/vanilla';
import { supersedes } from '../versions';
import type { Guest, GuestApi, HeldTicket } from './guest';
import type { TicketAlerter } from './ticket-alerter';
import type { TicketState } from './ticket-state';

/** Keeps a store's line and ticket as the server has them. */
export interface TicketFollower {
  api: GuestApi;
  /** Makes a call as the ticket's holder. */
  call: <Data>(send: () => Promise<Result<Data>>) => Promise<Result<Data>>;
  /** Notes whether the server answered, and tells. */
  answered: (error: ApiError | null) => boolean;
  /** Takes the server's word on a ticket, with any details of the device's own. */
  hold: (ticket: Ticket, details?: Partial<HeldTicket>) => void;
  amend: (details: Partial<HeldTicket>) => void;
  drop: (why?: string) => void;
  listen: () => void;
  readLine: () => Promise<void>;
  readTicket: () => Promise<void>;
  catchUp: () => Promise<void>;
  close: () => void;
}

const HEARTBEAT_MS = 25_000;

export function followTicket(
  { getState: get, setState: set }: StoreApi<TicketState>,
  guest: Guest,
  joinCode: string,
  alerter: TicketAlerter,
): TicketFollower {
  const keyOf = (): string | undefined => get().held?.key;
  const heldVersion = (): number | undefined => get().held?.ticket.version;
  const api = guest.connect(keyOf);
  let stream: Stream | null = null;
  let connected = false;
  let closed = false;

  function answered(error: ApiError | null): boolean {
    // Unlike other limits on speed, a network's share of the line will not free up in a moment.
    const heard = !error || !isUnanswered(error) || error.code === 'network_limit';
    const contact = connected ? 'streaming' : 'polling';
    set({ contact: heard ? contact : 'offline', clockOffsetMs: api.clock.offsetMs() });
    return heard;
  }

  async function call<Data>(send: () => Promise<Result<Data>>): Promise<Result<Data>> {
    const result = await (keyOf() ? send() : guest.authorized(send));
    answered(result[0]);
    return result;
  }

  function hangUp(): void {
    stream?.close();
    stream = null;
    connected = false;
  }

  function hearContact(isConnected: boolean): void {
    const { held, contact } = get();
    connected = isConnected;
    if (connected || contact === 'streaming') answered(null);
    // The server speaks only of changes, so a heartbeat confirms what is held.
    if (connected && held) hear({ ticket: held.ticket, version: held.ticket.version });
  }

  function listen(): void {
    const ticket = get().held?.ticket;
    if (closed || !ticket || !(isLive(ticket.status) || mayComeBack(ticket))) {
      hangUp();
      return;
    }
    stream ??= api.openStream<GuestEvent>({
      venueId: ticket.venueId,
      heartbeatMs: HEARTBEAT_MS,
      heldVersion,
      onEvent: hear,
      onContact: hearContact,
      poll: readTicket,
    });
  }

  function keep(held: HeldTicket): void {
    set({ held });
    guest.keep(held).then((stored) => set({ stored }));
  }

  function drop(why?: string): void {
    const ticket = get().held?.ticket;
    if (!ticket) return;
    set({ held: null, problem: why ? { code: why } : null });
    alerter.withdraw(ticket);
    guest.forget(ticket.id);
    hangUp();
  }

  function hold(fresh: Ticket, details?: Partial<HeldTicket>): void {
    if (closed) return;
    const { held } = get();
    const before = held?.ticket.id === fresh.id ? held : null;
    const heardAt = api.serverNow();
    const { turnAt, lookAgainAt } = steadyTimes(before?.ticket ?? fresh, fresh, heardAt);
    const ticket = { ...fresh, turnAt, lookAgainAt };
    const next = {
      ...before,
      ticket,
      joinCodes: [joinCode],
      heardAt,
      clockOffsetMs: api.clock.offsetMs(),
      toldToHeadBack: before?.toldToHeadBack || ticketStage(ticket, heardAt) === 'next',
      remindAt: before?.remindAt && (lookAgainAt ?? before.remindAt),
      ...details,
    };
    // A stream goes on speaking for whoever opened it.
    if (next.key !== held?.key) hangUp();
    if (before?.ticket.status !== ticket.status) set({ problem: null });
    keep(next);
    alerter.announce(before, next);
    listen();
  }

  function hear(event: Omit<GuestEvent, 'type'>, heldWhenAsked?: number): void {
    const { ticket } = event;
    const held = get().held?.ticket;
    if (closed || !supersedes(event, held, heldWhenAsked)) return;
    if (ticket && !isBygone(ticket, api.serverNow())) hold(ticket);
    else drop(!ticket && held && isLive(held.status) ? 'ticket_lost' : undefined);
  }

  function showLine(fresh: LineFigures): void {
    set({ line: steadyLine(get().line, fresh, api.serverNow()), codeUnknown: false });
  }

  async function readLine(): Promise<void> {
    const [error, line] = await api.getLine({ joinCode });
    if (!answered(error)) return;
    if (line?.accepting && get().problem?.code === get().line?.refusal?.code)
      set({ problem: null });
    if (line) showLine(line);
    else set({ line: null, codeUnknown: true });
  }

  /** Also finds a ticket taken in another tab, or one whose reply was lost. */
  async function readTicket(): Promise<void> {
    const id = get().held?.ticket.venueId ?? get().line?.venueId;
    const key = keyOf();
    if (!id || !(key || (await guest.read()).token)) return;
    const heldWhenAsked = heldVersion();
    const [error, venue] = await call(() => api.getVenueAsGuest({ id }));
    if (key !== keyOf()) return;
    if (venue) {
      const over = venue.ticket && isOfEarlierLine(venue.ticket, venue);
      // These figures say nothing of whether the join code still holds.
      if (get().line) showLine(venue);
      hear(over ? { ...venue, ticket: null } : venue, heldWhenAsked);
    } else if (error.status === 404 || error.status === 401) {
      await readLine();
      drop(error.status === 404 ? 'venue_gone' : 'ticket_lost');
    }
  }

  return {
    api,
    call,
    answered,
    hold,
    amend: (details) => {
      const { held } = get();
      if (held) keep({ ...held, ...details });
    },
    drop,
    listen,
    readLine,
    readTicket,
    catchUp: async () => (stream ? stream.wake() : readTicket()),
    close: () => {
      closed = true;
      hangUp();
    },
  };
}
