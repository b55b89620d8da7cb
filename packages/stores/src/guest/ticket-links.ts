import type { ApiError } from '@vqc/api';
import { isLive, mayComeBack, readTicketLink } from '@vqc/rules';
import type { StoreApi } from 'zustand/vanilla';
import type { Guest } from './guest';
import type { TicketFollower } from './ticket-follower';
import type { TicketActions, TicketState } from './ticket-state';

/** Gets the held ticket its link, and opens the links of others. */
export interface TicketLinks extends Pick<TicketActions, 'openLink' | 'answerOffer' | 'link'> {
  readOffer: () => Promise<void>;
}

const ASK_AGAIN_MS = 10_000;

export function createTicketLinks(
  { getState: get, setState: set, subscribe }: StoreApi<TicketState>,
  guest: Guest,
  follower: TicketFollower,
): TicketLinks {
  let asked = { ticketId: '', at: 0 };
  let ownLink: string | null = null;

  async function fetchLink(ticketId: string): Promise<ApiError | null> {
    asked = { ticketId, at: performance.now() };
    const [error, reply] = await follower.call(() => follower.api.linkTicket({ ticketId }));
    if (reply && get().held?.ticket.id === ticketId) follower.amend(reply);
    return error;
  }

  // Fetched before it is wanted, since the window may close, or the signal go, at any moment.
  subscribe(({ held, contact }) => {
    if (!held || held.link || contact === 'offline' || !isLive(held.ticket.status)) return;
    const { id } = held.ticket;
    if (asked.ticketId !== id || performance.now() - asked.at > ASK_AGAIN_MS) fetchLink(id);
  });

  function answerOffer(use: boolean): void {
    const { offer } = get();
    if (use && offer?.ticket) {
      follower.hold(offer.ticket, { link: offer.link, key: readTicketLink(offer.link)?.key });
    }
    set({ offer: null });
  }

  async function readOffer(): Promise<void> {
    const link = get().offer?.link ?? '';
    const linked = readTicketLink(link);
    if (!linked) return;
    const [error, ticket] = await guest.connect(() => linked.key).getTicket(linked);
    if (!follower.answered(error) || get().offer?.link !== link) return;
    if (ticket && (link === ownLink || isLive(ticket.status) || mayComeBack(ticket))) {
      set({ offer: { link, ticket } });
      if (link === ownLink) answerOffer(true);
    } else {
      set({ offer: null, problem: { code: 'link_dead' } });
    }
  }

  return {
    readOffer,
    answerOffer,
    openLink: async (link, own) => {
      const linked = readTicketLink(link);
      if (!linked || linked.ticketId === get().held?.ticket.id) return;
      ownLink = own ? link : null;
      set({ offer: { link, ticket: null } });
      await readOffer();
    },
    link: async () => {
      const { held } = get();
      const error = held && !held.link ? await fetchLink(held.ticket.id) : null;
      set({ problem: error && { ...error, task: 'linking' } });
      return get().held?.link;
    },
  };
}
