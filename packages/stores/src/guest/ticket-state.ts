import type { ApiError } from '@vqc/api';
import type { AlertAccess, Contact, LineFigures, Ticket } from '@vqc/models';
import type { HeldTicket } from './guest';

export type TicketTask = 'joining' | 'leaving' | 'delaying' | 'linking';

/** A link to a ticket that this device does not hold. Its guest must say whether it is theirs. */
export interface Offer {
  link: string;
  /** Null until the server has been asked. */
  ticket: Ticket | null;
}

export interface TicketState {
  /** False until storage has been read. */
  loaded: boolean;
  line: LineFigures | null;
  /** The code leads nowhere. A ticket taken before it was changed is still held. */
  codeUnknown: boolean;
  held: HeldTicket | null;
  offer: Offer | null;
  /** False when the device refuses to store the ticket. */
  stored: boolean;
  contact: Contact;
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: number;
  busy: TicketTask | null;
  /** Why the last task failed or, with no task, why the ticket is gone. */
  problem: (Pick<ApiError, 'code' | 'field'> & { task?: TicketTask }) | null;
  access: AlertAccess;
}

export interface TicketActions {
  readLine: () => Promise<void>;
  /** Keeps the line's figures fresh until the returned function is called. */
  watchLine: () => () => void;
  /** Tries for as long as the line is watched, so that one tap is enough on a bad network. */
  join: (partySize?: number) => Promise<void>;
  leave: () => Promise<void>;
  runLate: () => Promise<void>;
  /** Offers the ticket that an address names, if it names one. `own` takes it without asking. */
  openLink: (link: string, own?: boolean) => Promise<void>;
  answerOffer: (use: boolean) => void;
  /** The ticket's link, or undefined with a `problem` when it cannot be had. */
  link: () => Promise<string | undefined>;
  remindMe: () => Promise<void>;
  turnOnAlerts: () => Promise<void>;
  /** Catches up: for a return to the foreground or to the network. */
  wake: () => Promise<void>;
  /** The server's clock, also after a restart with no network. */
  now: () => number;
  close: () => void;
}

export const initialTicketState: TicketState = {
  loaded: false,
  line: null,
  codeUnknown: false,
  held: null,
  offer: null,
  stored: true,
  contact: 'polling',
  clockOffsetMs: 0,
  busy: null,
  problem: null,
  access: { notifications: 'unavailable', sound: true },
};

/** Only a push reaches a locked phone. Short of that, the ticket must stay open and awake. */
export function mustStayOpen({ held, access }: TicketState): boolean {
  if (held?.ticket.status !== 'waiting') return false;
  return !held.hasPushTarget || access.notifications !== 'granted';
}

export function canTurnOnAlerts({ access }: TicketState): boolean {
  return access.notifications === 'unasked' || !access.sound;
}
