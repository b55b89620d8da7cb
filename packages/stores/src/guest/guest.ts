import { type ApiFor, type ApiOptions, createApiFor, type Result } from '@vqc/api';
import type { Ticket } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { isBygone, NO_TIMES } from '@vqc/rules';
import type { StateStorage } from 'zustand/middleware';
import { GUEST_STORAGE_KEY } from './storage-key';

/** A ticket, with what is needed to show it truthfully without a network. */
export interface HeldTicket {
  ticket: Ticket;
  /** Every code that has led to it: an administrator may change the venue's. */
  joinCodes: string[];
  /** When the server last confirmed it, on the server's clock. */
  heardAt: number;
  clockOffsetMs: number;
  toldToHeadBack: boolean;
  hasPushTarget?: boolean;
  /** Opens this one ticket in any browser. */
  link?: string;
  /** For a ticket that came by its link: the key that stands in for the guest's token. */
  key?: string;
  /** The time to look again, once the guest has asked to be reminded of it. */
  remindAt?: string;
}

interface Wallet {
  format: 1;
  token: string | null;
  tickets: HeldTicket[];
}

export interface GuestOptions extends Pick<ApiOptions, 'baseUrl' | 'WebSocket'> {
  storage: Pick<StateStorage, 'getItem' | 'setItem'>;
}

/** The anonymous guest that a device is: its token, and the tickets that it holds. */
export interface Guest {
  /** A client that goes by a link's key while there is one, and otherwise by the guest's token. */
  connect: (key: () => string | undefined) => GuestApi;
  /** Makes a call with the guest's token, getting a new one when it is missing or has lapsed. */
  authorized: <Data>(call: () => Promise<Result<Data>>) => Promise<Result<Data>>;
  read: () => Promise<Wallet>;
  /** False when the device refuses to store it. */
  keep: (held: HeldTicket) => Promise<boolean>;
  forget: (ticketId: string) => Promise<boolean>;
}

/** All that a guest calls, which spares their page the whole table. Its type holds it to that. */
const GUEST_ROUTES = {
  startGuest: ['POST', '/auth/anonymous', 'anyone'],
  getVenue: ['GET', '/venues/:id', 'visitor', 'door', 'display'],
  getLine: ['GET', '/queue/:joinCode', 'anyone'],
  joinLine: ['POST', '/queue/join', 'guest'],
  getTicket: ['GET', '/tickets/:ticketId', 'guest'],
  leaveLine: ['POST', '/tickets/:ticketId/leave', 'guest'],
  runLate: ['POST', '/tickets/:ticketId/later', 'guest'],
  linkTicket: ['POST', '/tickets/:ticketId/link', 'guest'],
} as const;

export type GuestApi = ApiFor<keyof typeof GUEST_ROUTES>;

function isCurrent({ ticket, clockOffsetMs }: HeldTicket): boolean {
  return !isBygone(ticket, Date.now() + clockOffsetMs);
}

/** Release 1.1.0 stored tickets without these fields. */
function complete({ ticket, ...held }: HeldTicket): HeldTicket {
  const windowMs = Date.parse(`${ticket.expiresAt}`) - Date.parse(`${ticket.calledAt}`);
  const lacking = {
    ...NO_TIMES,
    held: false,
    heldAt: null,
    notice: null,
    atDoorAt: null,
    lateUntil: null,
    arrivalWindowMin: windowMs / MINUTE_MS || 1,
    lineEnded: ticket.expiryCause === 'line_ended',
  };
  return { ...held, ticket: { ...lacking, ...ticket } };
}

export function createGuest({ storage, ...server }: GuestOptions): Guest {
  let wallet: Wallet = { format: 1, token: null, tickets: [] };
  let storable = true;
  let lastStep: Promise<unknown> = Promise.resolve();

  function connect(key?: () => string | undefined): GuestApi {
    return createApiFor(GUEST_ROUTES, { ...server, token: () => key?.() ?? wallet.token });
  }

  function inTurn<Value>(step: () => Promise<Value>): Promise<Value> {
    const result = lastStep.then(step);
    lastStep = result;
    return result;
  }

  /** Storage is read before every use, because each scan of the poster opens another tab. */
  async function load(): Promise<Wallet> {
    try {
      const stored: Wallet = JSON.parse((await storage.getItem(GUEST_STORAGE_KEY)) ?? '{}');
      if (storable && stored.format === 1) {
        wallet = { ...stored, tickets: stored.tickets.filter(isCurrent).map(complete) };
      }
    } catch {
      // Blocked or damaged storage: what is in memory still serves this visit.
    }
    return wallet;
  }

  function change(edit: (current: Wallet) => Partial<Wallet>): Promise<boolean> {
    return inTurn(async () => {
      const current = await load();
      wallet = { ...current, ...edit(current) };
      try {
        await storage.setItem(GUEST_STORAGE_KEY, JSON.stringify(wallet));
        storable = true;
      } catch {
        storable = false;
      }
      return storable;
    });
  }

  async function authorized<Data>(call: () => Promise<Result<Data>>): Promise<Result<Data>> {
    const { token: tried } = await inTurn(load);
    const result = tried ? await call() : null;
    if (result && result[0]?.status !== 401) return result;

    const [error, started] = await connect().startGuest();
    if (error) return [error, null];
    // If another tab got a token meanwhile, both use that one and so hold one ticket.
    await change(({ token }) => ({ token: token === tried ? started.token : token }));
    return call();
  }

  /** Only what the server has just confirmed is kept, so the last tab to write is right. */
  function keep(held: HeldTicket): Promise<boolean> {
    return change(({ tickets }) => {
      const stored = tickets.find(({ ticket }) => ticket.venueId === held.ticket.venueId);
      const joinCodes = [...new Set([...held.joinCodes, ...(stored?.joinCodes ?? [])])];
      return { tickets: [{ ...held, joinCodes }, ...tickets.filter((each) => each !== stored)] };
    });
  }

  return {
    connect,
    authorized,
    read: () => inTurn(load),
    keep,
    forget: (ticketId) =>
      change(({ tickets }) => ({
        tickets: tickets.filter(({ ticket }) => ticket.id !== ticketId),
      })),
  };
}
