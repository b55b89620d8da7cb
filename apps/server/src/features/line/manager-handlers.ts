import type { Group, InputOf } from '@vqc/models';
import { DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { isLive } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { badInput, notFound } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { findBurst, withBurst } from '../../domain/line/bursts';
import { forecastFor, readWithForecast } from '../../domain/line/forecast';
import { holdView } from '../../domain/line/settings';
import {
  findTicket,
  livePage,
  missedTickets,
  requireTickets,
  type TicketPage,
  ticketsNumbered,
} from '../../domain/line/tickets';
import { lineTicketViews, ticketView } from '../../domain/line/views';
import type { Handlers } from '../call';
import { callChosen, callNext } from './calling';
import { finishClearing, startEndingLine, startRemoving, startRemovingBurst } from './clearing';
import { endTickets } from './endings';
import { changeHold } from './hold';
import { issueTicket } from './joining';
import { findPlace } from './places';
import { callAgain, undoNoShow } from './second-chance';
import { queueStatus } from './status';

function groupView({ state }: Draft, tickets: TicketRow[]): Group {
  return { groupNo: state.venue.lastGroupNo, tickets: lineTicketViews(state, tickets) };
}

async function ticketPage(
  { db, now }: Context,
  { venue, line }: VenueState,
  { cursor = '0', limit = DEFAULT_PAGE_SIZE, status, number }: InputOf<'listTickets'>,
): Promise<TicketPage> {
  if (!/^\d{1,15}$/.test(cursor)) throw badInput('cursor', 'cursor must be the `next` of a page');
  if (number) return { tickets: await ticketsNumbered(db, venue.id, number) };
  if (status === 'missed') return { tickets: await missedTickets(db, venue, now(), limit) };
  return livePage(line, Number(cursor), limit, status);
}

export function managerHandlers(
  context: Context,
): Handlers<
  | 'getQueue'
  | 'changeQueue'
  | 'listTickets'
  | 'issueTicket'
  | 'getPaperTicket'
  | 'callGroup'
  | 'markNoShow'
  | 'undoNoShow'
  | 'callAgain'
  | 'findPlace'
  | 'removeRange'
  | 'removeBurst'
  | 'allowBurst'
  | 'endLine'
> {
  const { db, writer } = context;
  return {
    getQueue: async ({ params }) =>
      queueStatus(context, await readWithForecast(context, params.id)),

    changeQueue: ({ write, input }) =>
      write(async (draft) => {
        await changeHold(draft, input);
        return holdView(draft.venue);
      }),

    async listTickets({ state, input }) {
      const { version } = state.counter;
      const { tickets, next } = await ticketPage(context, state, input);
      return { version, tickets: lineTicketViews(state, tickets), next };
    },

    async issueTicket({ act, params, input }) {
      const seen = await readWithForecast(context, params.id);
      return act(input.id, (draft) => {
        const ticket = ticketView(draft.state, issueTicket(draft, seen, null, input));
        return { ...ticket, ...forecastFor(seen, ticket.position) };
      });
    },

    async getPaperTicket({ state, params }) {
      const ticket = await findTicket(db, 'id', params.ticketId);
      if (ticket?.venueId !== params.id) throw notFound('Ticket');
      // An ended ticket loses its guest in time, and would then pass for paper.
      const isPaper = ticket.customerId === null && isLive(ticket.status);
      return { ticket: isPaper ? ticketView(state, ticket) : null };
    },

    callGroup: ({ act, input: { id, ticketIds, thoseWhoFit } }) =>
      act(id, async (draft) => {
        const chosen = ticketIds && (await requireTickets(draft, ticketIds));
        return groupView(
          draft,
          await (chosen ? callChosen(draft, chosen) : callNext(draft, thoseWhoFit)),
        );
      }),

    markNoShow: ({ act, input }) =>
      act(input.id, async (draft) => {
        const live = (await requireTickets(draft, input.ticketIds)).filter(({ status }) =>
          isLive(status),
        );
        const marked = await endTickets(draft, live, { status: 'noshow' });
        return { tickets: lineTicketViews(draft.state, marked) };
      }),

    undoNoShow: ({ act, input }) =>
      act(input.id, async (draft) => {
        const chosen = await requireTickets(draft, input.ticketIds);
        const { tickets, leftOut } = await undoNoShow(draft, chosen);
        return { tickets: lineTicketViews(draft.state, tickets), leftOut };
      }),

    callAgain: ({ act, input }) =>
      act(input.id, async (draft) => {
        const chosen = await requireTickets(draft, input.ticketIds);
        const { tickets, leftOut } = await callAgain(draft, chosen);
        return { ...groupView(draft, tickets), leftOut };
      }),

    findPlace: ({ state, input }) => findPlace(db, state, input),

    async removeRange({ act, params, input }) {
      const started = await act(input.id, (draft) => startRemoving(draft, input));
      return finishClearing(writer, params.id, started);
    },

    async removeBurst({ act, params, input }) {
      const started = await act(input.id, (draft) => startRemovingBurst(draft, params.burstId));
      return finishClearing(writer, params.id, started);
    },

    allowBurst: ({ write, params: { burstId } }) =>
      write((draft) => {
        if (findBurst(draft.venue, burstId)) {
          draft.setVenue({ bursts: withBurst(draft.venue, burstId, { allowed: true }) });
        }
        return {};
      }),

    endLine: async ({ act, params, input }) =>
      finishClearing(writer, params.id, await act(input.id, startEndingLine)),
  };
}
