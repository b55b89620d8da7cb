import type { ApiError } from '@vqc/api';
import type { AlertAccess, Contact, LineFigures } from '@vqc/models';
import type { HeldTicket } from './guest';

export interface TicketState {
  /** False until storage has been read. */
  loaded: boolean;
  line: LineFigures | null;
  /** The code leads nowhere. A ticket taken before it was changed is still held. */
  codeUnknown: boolean;
  held: HeldTicket | null;
  /** False when the device refuses to store the ticket, so that a reload would lose it. */
  stored: boolean;
  contact: Contact;
  busy: 'joining' | 'leaving' | null;
  /** Why the last join or leave failed, or why the ticket is gone. */
  problem: Pick<ApiError, 'code' | 'message'> | null;
  access: AlertAccess;
}

export interface TicketActions {
  readLine: () => Promise<void>;
  /** Keeps the line's figures fresh until the returned function is called. */
  watchLine: () => () => void;
  /** Tries for as long as the line is watched, so that one tap is enough on a bad network. */
  join: (partySize?: number) => Promise<void>;
  leave: () => Promise<void>;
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
  stored: true,
  contact: 'polling',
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
