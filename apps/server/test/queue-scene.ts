import { randomUUID } from 'node:crypto';
import type { ApiError, Result } from '@vqc/api';
import type { LineTicket, VenueChange } from '@vqc/models';
import { apiAt, count, type Guest, type Host, newVenue, OPEN_LINE, ok } from './people';

export async function refusalOf(call: Promise<Result<unknown>>): Promise<ApiError | null> {
  return (await call)[0];
}

type Listed = 'waiting' | 'called' | 'missed';

export const numbersOf = (tickets: LineTicket[]) => tickets.map((ticket) => ticket.number);

/** A venue with an open line (capacity 100, groups of 3, five minutes to arrive), and its door. */
export async function openLine(host: Host, change: VenueChange = {}) {
  const { owner, venue } = await newVenue(host, { ...OPEN_LINE, ...change });
  const { api } = owner;
  const { joinCode } = venue;
  const boardKey = String(venue.boardUrl.split('/').at(-1));
  const idsOf = (guests: Guest[]) => ({ ticketIds: guests.map(({ ticket }) => ticket.id) });

  async function newcomer() {
    const { token } = await ok(apiAt(host.url).startGuest());
    return { token, api: apiAt(host.url, token) };
  }

  async function join(partySize?: number, pushTarget?: string): Promise<Guest> {
    const guest = await newcomer();
    return { ...guest, ticket: await ok(guest.api.joinLine({ joinCode, partySize, pushTarget })) };
  }

  /** One guest for each party size, in this order. */
  async function parties<const Sizes extends number[]>(...sizes: Sizes) {
    const guests: Guest[] = [];
    for (const size of sizes) guests.push(await join(size));
    return guests as { [Index in keyof Sizes]: Guest };
  }

  /** Adds paper tickets, fifty at a time. */
  async function fill(length: number): Promise<void> {
    for (let left = length; left > 0; left -= 50) {
      const batch = Array.from({ length: Math.min(left, 50) }, () => ok(api.issueTicket(venue)));
      await Promise.all(batch);
    }
  }

  async function live(status?: Listed, cursor?: string): Promise<LineTicket[]> {
    const { tickets, next } = await ok(api.listTickets(venue, { status, cursor, limit: 500 }));
    return next ? [...tickets, ...(await live(status, next))] : tickets;
  }

  return {
    owner,
    api,
    venue,
    boardKey,
    newcomer,
    join,
    parties,
    fill,
    live,
    numbers: async (status?: Listed) => numbersOf(await live(status)),
    now: () => ok(api.getVenue(venue)),
    figures: () => ok(api.getLine({ joinCode })),
    board: () => ok(api.getBoard({ key: boardKey })),
    hold: (held: boolean) => ok(api.changeQueue(venue, { held })),
    set: (settings: VenueChange) => ok(api.changeVenue(venue, settings)),
    count: (delta: number) => ok(count(api, venue, delta)),
    call: () => ok(api.callGroup(venue, { id: randomUUID() })),
    callChosen: (...guests: Guest[]) => api.callGroup(venue, idsOf(guests)),
    scan: (
      { ticket }: Pick<Guest, 'ticket'>,
      more: { id?: string; early?: boolean; anyway?: boolean; deviceId?: string } = {},
    ) => ok(api.scan({ token: ticket.token, venueId: venue.id, ...more })),
    noShow: (...guests: Guest[]) => ok(api.markNoShow(venue, idsOf(guests))),
    undo: (...guests: Guest[]) => api.undoNoShow(venue, idsOf(guests)),
    callAgain: (...guests: Guest[]) => api.callAgain(venue, idsOf(guests)),
  };
}

export type LineScene = Awaited<ReturnType<typeof openLine>>;

export const read = ({ api, ticket }: Guest) => ok(api.getTicket({ ticketId: ticket.id }));
export const later = ({ api, ticket }: Guest, id?: string) =>
  api.runLate({ ticketId: ticket.id }, { id });
export const leave = ({ api, ticket }: Guest) => ok(api.leaveLine({ ticketId: ticket.id }));
