import { type ApiError, backoffMs, isUnanswered, type Result, type Stream } from '@vqc/api';
import type { GuestEvent, LineFigures, PushGateway, Ticket, TicketAlerts } from '@vqc/models';
import { isBygone, isLive, mayComeBack, ticketStage } from '@vqc/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Guest } from './guest';
import { attempt, createTicketAlerter } from './ticket-alerter';
import { initialTicketState, type TicketActions, type TicketState } from './ticket-state';

export interface TicketStoreOptions {
  guest: Guest;
  /** Already cleaned. */
  joinCode: string;
  push: PushGateway;
  alerts: TicketAlerts;
  /** Figures that came with the page, or null if it found the code unknown. */
  line?: LineFigures | null;
}

export type TicketStore = StoreApi<TicketState> & TicketActions;

const HEARTBEAT_MS = 25_000;
const LINE_POLL_MS = 10_000;
const TICKET_LOST = {
  code: 'ticket_lost',
  message: 'The venue no longer has your ticket. Join again, or ask at the entrance.',
};

/** One guest at one line: its figures until they join, then their ticket. */
export function createTicketStore(options: TicketStoreOptions): TicketStore {
  const { guest, joinCode, push, alerts, line: sent } = options;
  const { api } = guest;
  const store = createStore<TicketState>(() => ({
    ...initialTicketState,
    line: sent ?? null,
    codeUnknown: sent === null,
  }));
  const { getState: get, setState: set } = store;
  const alerter = createTicketAlerter(alerts);
  let stream: Stream | null = null;
  let connected = false;
  let clockKnown = false;
  let watchers = 0;
  let closed = false;

  function now(): number {
    return clockKnown ? api.serverNow() : Date.now() + (get().held?.clockOffsetMs ?? 0);
  }

  function noteContact(error: ApiError | null): void {
    const answered = !error || !isUnanswered(error);
    clockKnown ||= answered;
    if (answered) set({ contact: connected ? 'streaming' : 'polling' });
    else set({ contact: 'offline' });
  }

  function hearStream(isConnected: boolean): void {
    const { held, contact } = get();
    connected = isConnected;
    if (connected) set({ contact: 'streaming' });
    else if (contact === 'streaming') set({ contact: 'polling' });
    // The server speaks only of changes, so a heartbeat confirms what is held.
    if (connected && held) accept(held.ticket, held.ticket.version);
  }

  function listen(): void {
    const ticket = closed ? undefined : get().held?.ticket;
    if (ticket && (isLive(ticket.status) || mayComeBack(ticket))) {
      stream ??= api.openStream<GuestEvent>({
        venueId: ticket.venueId,
        heartbeatMs: HEARTBEAT_MS,
        onEvent: (event) => accept(event.ticket, event.version),
        onContact: hearStream,
        poll: readTicket,
      });
      return;
    }
    stream?.close();
    stream = null;
    connected = false;
  }

  function drop(ticket: Ticket, unexplained: boolean): void {
    set({ held: null, problem: unexplained ? TICKET_LOST : null });
    alerter.withdraw(ticket);
    guest.forget(ticket.id);
    listen();
  }

  function accept(ticket: Ticket | null, version: number, hasPushTarget = false): void {
    const { held } = get();
    if (closed || (held && version < held.ticket.version)) return;
    const heardAt = now();
    if (!ticket || isBygone(ticket, heardAt)) {
      if (held) drop(held.ticket, !ticket && isLive(held.ticket.status));
      return;
    }
    const before = held?.ticket.id === ticket.id ? held : null;
    const next = {
      ticket,
      joinCodes: [joinCode],
      heardAt,
      clockOffsetMs: heardAt - Date.now(),
      toldToHeadBack: before?.toldToHeadBack || ticketStage(ticket, heardAt) === 'next',
      hasPushTarget: isLive(ticket.status) && (before?.hasPushTarget || hasPushTarget),
    };
    set({ held: next, ...(before?.ticket.status !== ticket.status && { problem: null }) });
    alerter.announce(before, ticket, heardAt);
    guest.keep(next).then((stored) => set({ stored }));
    listen();
  }

  /** Also finds a ticket taken in another tab, or one whose reply was lost. */
  async function readTicket(): Promise<void> {
    const id = get().held?.ticket.venueId ?? get().line?.venueId;
    if (!id || !(await guest.read()).token) return;
    const [error, venue] = await guest.authorized(() => api.getVenueAsGuest({ id }));
    noteContact(error);
    if (venue) accept(venue.ticket, venue.version);
    if (error?.status === 404) accept(null, Number.POSITIVE_INFINITY);
  }

  async function readLine(): Promise<void> {
    const [error, line] = await api.getLine({ joinCode });
    noteContact(error);
    if (error && isUnanswered(error)) return;
    const refusalOver = line?.accepting && get().problem?.code === get().line?.refusal?.code;
    set({ line, codeUnknown: !line, ...(refusalOver && { problem: null }) });
  }

  async function readAccess(): Promise<void> {
    const access = await alerts.access();
    const { held, access: before } = get();
    set({ access });
    const allowed = access.notifications === 'granted' && before.notifications !== 'granted';
    if (allowed && held && get().contact !== 'offline') alerter.renewReminder(held.ticket, now());
  }

  async function open(): Promise<void> {
    const { tickets } = await guest.read();
    const held = tickets.find(({ ticket, joinCodes }) =>
      sent ? ticket.venueId === sent.venueId : joinCodes.includes(joinCode),
    );
    set({ held: held ?? null, loaded: true });
    listen();
    readAccess();
    if (sent === undefined) await Promise.all([readLine(), held && readTicket()]);
    if (sent !== undefined || !held) await readTicket();
  }

  async function act(busy: TicketState['busy'], action: () => Promise<void>): Promise<void> {
    if (get().busy) return;
    set({ busy, problem: null });
    await action().finally(() => set({ busy: null }));
  }

  function settle([error, ticket]: Result<Ticket>, hasPushTarget = false): void {
    noteContact(error);
    set({ problem: error });
    if (ticket) accept(ticket, ticket.version, hasPushTarget);
  }

  async function join(partySize?: number): Promise<void> {
    attempt(alerts.prepare())?.then(readAccess);
    const pushTarget = await push.register().catch(() => null);
    for (let failures = 0; ; failures++) {
      const result = await guest.authorized(() =>
        api.joinLine({ joinCode, partySize, pushTarget }),
      );
      settle(result, pushTarget !== null);
      if (!result[0]) return;
      if (!isUnanswered(result[0])) return readLine();
      await new Promise((resolve) => setTimeout(resolve, backoffMs(failures)));
      if (closed || watchers === 0) return;
    }
  }

  async function leave(): Promise<void> {
    const ticketId = get().held?.ticket.id;
    if (ticketId) settle(await guest.authorized(() => api.leaveLine({ ticketId })));
  }

  async function wake(): Promise<void> {
    if (closed) return;
    stream?.wake();
    await Promise.all([readAccess(), watchers > 0 && readLine(), !stream && readTicket()]);
  }

  function watchLine(): () => void {
    watchers += 1;
    const polling = setInterval(readLine, LINE_POLL_MS);
    return () => {
      watchers -= 1;
      clearInterval(polling);
    };
  }

  push.onMessage(wake);
  open();
  return {
    ...store,
    readLine,
    watchLine,
    join: (partySize) => act('joining', () => join(partySize)),
    leave: () => act('leaving', leave),
    turnOnAlerts: async () => {
      await attempt(alerts.ask());
      await readAccess();
    },
    wake,
    now,
    close: () => {
      closed = true;
      listen();
    },
  };
}
