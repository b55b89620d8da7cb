import { backoffMs, type Result } from '@vqc/api';
import type { LineFigures, PushGateway, Ticket, TicketAlerts } from '@vqc/models';
import { isOfEarlierLine } from '@vqc/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { supersedes } from '../versions';
import type { Guest } from './guest';
import { attempt, createTicketAlerter } from './ticket-alerter';
import { followTicket } from './ticket-follower';
import { createTicketLinks } from './ticket-links';
import {
  initialTicketState,
  type TicketActions,
  type TicketState,
  type TicketTask,
} from './ticket-state';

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

const LINE_POLL_MS = 10_000;

/** One guest at one line: its figures until they join, then their ticket. */
export function createTicketStore(options: TicketStoreOptions): TicketStore {
  const { guest, joinCode, push, alerts, line: sent } = options;
  const store = createStore<TicketState>(() => ({
    ...initialTicketState,
    line: sent ?? null,
    codeUnknown: sent === null,
  }));
  const { getState: get, setState: set } = store;
  const alerter = createTicketAlerter(alerts);
  const follower = followTicket(store, guest, joinCode, alerter);
  const links = createTicketLinks(store, guest, follower);
  const { api, readLine, readTicket } = follower;
  let watchers = 0;
  let closed = false;

  async function readAccess(): Promise<void> {
    const access = await alerts.access();
    const { held, access: before } = get();
    set({ access });
    const allowed = access.notifications === 'granted' && before.notifications !== 'granted';
    if (allowed && held && get().contact !== 'offline')
      alerter.renewReminder(held, api.serverNow());
  }

  function prepareAlerts(): void {
    attempt(alerts.prepare())?.then(readAccess);
  }

  async function turnOnAlerts(): Promise<void> {
    await attempt(alerts.ask());
    await readAccess();
  }

  async function remindMe(): Promise<void> {
    const { held, clockOffsetMs } = get();
    const remindAt = held?.ticket.lookAgainAt;
    if (!remindAt) return;
    if (alerts.addToCalendar) {
      return alerts.addToCalendar(held.ticket, Date.parse(remindAt) - clockOffsetMs, held.link);
    }
    await turnOnAlerts();
    follower.amend({ remindAt });
    alerter.renewReminder(get().held ?? held, api.serverNow());
  }

  async function load(): Promise<void> {
    const { tickets } = await guest.read();
    const held = tickets.find(({ ticket, joinCodes }) =>
      sent
        ? ticket.venueId === sent.venueId && !isOfEarlierLine(ticket, sent)
        : joinCodes.includes(joinCode),
    );
    if (held) api.clock.assume(held.clockOffsetMs);
    set({ held: held ?? null, clockOffsetMs: api.clock.offsetMs(), loaded: true });
  }

  async function start(): Promise<void> {
    const { held } = get();
    follower.listen();
    readAccess();
    if (sent === undefined) await Promise.all([readLine(), held && readTicket()]);
    if (sent !== undefined || !held) await readTicket();
  }

  async function act(busy: TicketTask, action: () => Promise<unknown>): Promise<void> {
    if (get().busy) return;
    set({ busy, problem: null });
    await action().finally(() => set({ busy: null }));
  }

  /** Makes a call that answers with the ticket, and tells whether it did. */
  async function change(task: TicketTask, send: () => Promise<Result<Ticket>>): Promise<boolean> {
    const heldWhenAsked = get().held?.ticket.version;
    const [error, ticket] = await follower.call(send);
    set({ problem: error && { ...error, task } });
    if (ticket && supersedes(ticket, get().held?.ticket, heldWhenAsked)) follower.hold(ticket);
    return !error;
  }

  async function join(partySize?: number): Promise<void> {
    prepareAlerts();
    // A link's key is good for its own ticket alone.
    if (get().held?.key) follower.drop();
    const pushTarget = await push.register().catch(() => null);
    for (let failures = 0; ; failures++) {
      if (await change('joining', () => api.joinLine({ joinCode, partySize, pushTarget }))) {
        return follower.amend({ hasPushTarget: pushTarget !== null });
      }
      if (get().contact !== 'offline') return readLine();
      await new Promise((resolve) => setTimeout(resolve, backoffMs(failures)));
      if (closed || watchers === 0) return;
    }
  }

  function changeHeld(task: TicketTask, name: 'leaveLine' | 'runLate'): Promise<void> {
    return act(task, async () => {
      const { id: ticketId, status } = get().held?.ticket ?? {};
      if (!ticketId || (await change(task, () => api[name]({ ticketId })))) return;
      // A refusal means that the ticket has moved on, perhaps by a try whose reply was lost.
      if (get().contact !== 'offline') await readTicket();
      if (get().held?.ticket.status !== status) set({ problem: null });
    });
  }

  function readFigures(): Promise<unknown> {
    return Promise.all([readLine(), links.readOffer()]);
  }

  async function wake(): Promise<void> {
    if (!closed)
      await Promise.all([follower.catchUp(), readAccess(), watchers > 0 && readFigures()]);
  }

  function watchLine(): () => void {
    watchers += 1;
    const polling = setInterval(readFigures, LINE_POLL_MS);
    return () => {
      watchers -= 1;
      clearInterval(polling);
    };
  }

  const loading = load();
  loading.then(start);
  push.onMessage(wake);
  return {
    ...store,
    readLine,
    watchLine,
    join: (partySize) => act('joining', () => join(partySize)),
    leave: () => changeHeld('leaving', 'leaveLine'),
    runLate: () => changeHeld('delaying', 'runLate'),
    openLink: (link, own) => loading.then(() => links.openLink(link, own)),
    answerOffer: (use) => {
      if (use) prepareAlerts();
      links.answerOffer(use);
    },
    link: links.link,
    remindMe,
    turnOnAlerts,
    wake,
    now: api.serverNow,
    close: () => {
      closed = true;
      follower.close();
    },
  };
}
