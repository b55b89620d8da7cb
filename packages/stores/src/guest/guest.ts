import { type Api, type ApiOptions, createApi, type Result } from '@vqc/api';
import type { Ticket } from '@vqc/models';
import { isBygone } from '@vqc/rules';
import type { StateStorage } from 'zustand/middleware';

/** A ticket, with what is needed to show it truthfully without a network. */
export interface HeldTicket {
  ticket: Ticket;
  /** Every code that has led to it: an administrator may change the venue's. */
  joinCodes: string[];
  /** When the server last confirmed it, on the server's clock. */
  heardAt: number;
  clockOffsetMs: number;
  toldToHeadBack: boolean;
  hasPushTarget: boolean;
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
  api: Api;
  /** Makes a call with the guest's token, getting a new one when it is missing or has lapsed. */
  authorized: <Data>(call: () => Promise<Result<Data>>) => Promise<Result<Data>>;
  read: () => Promise<Wallet>;
  /** False when the device refuses to store it. */
  keep: (held: HeldTicket) => Promise<boolean>;
  forget: (ticketId: string) => Promise<boolean>;
}

const GUEST_STORAGE_KEY = 'vqc.guest';

function isCurrent({ ticket, clockOffsetMs }: HeldTicket): boolean {
  return !isBygone(ticket, Date.now() + clockOffsetMs);
}

export function createGuest({ storage, ...server }: GuestOptions): Guest {
  let wallet: Wallet = { format: 1, token: null, tickets: [] };
  let storable = true;
  let lastStep: Promise<unknown> = Promise.resolve();
  const api = createApi({ ...server, token: () => wallet.token });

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
        wallet = { ...stored, tickets: stored.tickets.filter(isCurrent) };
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

    const [error, started] = await api.startGuest();
    if (error) return [error, null];
    // If another tab got a token meanwhile, both use that one and so hold one ticket.
    await change(({ token }) => ({ token: token === tried ? started.token : token }));
    return call();
  }

  function keep(held: HeldTicket): Promise<boolean> {
    return change(({ tickets }) => {
      const stored = tickets.find(({ ticket }) => ticket.venueId === held.ticket.venueId);
      const newest = stored && stored.ticket.version > held.ticket.version ? stored : held;
      const joinCodes = [...new Set([...held.joinCodes, ...(stored?.joinCodes ?? [])])];
      return { tickets: [{ ...newest, joinCodes }, ...tickets.filter((each) => each !== stored)] };
    });
  }

  return {
    api,
    authorized,
    read: () => inTurn(load),
    keep,
    forget: (ticketId) =>
      change(({ tickets }) => ({
        tickets: tickets.filter(({ ticket }) => ticket.id !== ticketId),
      })),
  };
}
