import type { Group } from '@vqc/models';
import { DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { isLive } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { badInput, notFound } from '../../core/refusals';
import type { TicketRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import {
  findTicket,
  livePage,
  requireTickets,
  type TicketPage,
  ticketsNumbered,
} from '../../domain/line/tickets';
import { lineTicketViews, ticketView } from '../../domain/line/views';
import type { Handlers } from '../call';
import { callNext } from './calling';
import { finishClearing, startEndingLine, startRemoving } from './clearing';
import { endTickets } from './endings';
import { issueTicket } from './joining';
import { callAgain, undoNoShow } from './second-chance';

function groupView({ state }: Draft, tickets: TicketRow[]): Group {
  return { groupNo: state.venue.lastGroupNo, tickets: lineTicketViews(state, tickets) };
}

export function managerHandlers({
  db,
  writer,
}: Context): Handlers<
  | 'listTickets'
  | 'issueTicket'
  | 'getPaperTicket'
  | 'callGroup'
  | 'markNoShow'
  | 'undoNoShow'
  | 'callAgain'
  | 'removeRange'
  | 'endLine'
> {
  return {
    async listTickets({ state, params, input }) {
      const { cursor = '0', limit = DEFAULT_PAGE_SIZE, status, number } = input;
      if (!/^\d{1,15}$/.test(cursor))
        throw badInput('cursor', 'cursor must be the `next` of a page');
      const { version } = state.counter;
      const { tickets, next }: TicketPage = number
        ? { tickets: await ticketsNumbered(db, params.id, number) }
        : livePage(state.line, Number(cursor), limit, status);
      return { version, tickets: lineTicketViews(state, tickets), next };
    },

    issueTicket: ({ act, input }) =>
      act(input.id, (draft) => ticketView(draft.state, issueTicket(draft, null, input))),

    async getPaperTicket({ state, params }) {
      const ticket = await findTicket(db, 'id', params.ticketId);
      if (ticket?.venueId !== params.id) throw notFound('Ticket');
      // An ended ticket loses its guest in time, and would then pass for paper.
      const isPaper = ticket.customerId === null && isLive(ticket.status);
      return { ticket: isPaper ? ticketView(state, ticket) : null };
    },

    callGroup: ({ act, input }) =>
      act(input.id, async (draft) => groupView(draft, await callNext(draft, input.thoseWhoFit))),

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
        const restored = await undoNoShow(draft, await requireTickets(draft, input.ticketIds));
        return { tickets: lineTicketViews(draft.state, restored) };
      }),

    callAgain: ({ act, input }) =>
      act(input.id, async (draft) =>
        groupView(draft, await callAgain(draft, await requireTickets(draft, input.ticketIds))),
      ),

    async removeRange({ act, params, input: { id, from, to } }) {
      if (to < from) throw badInput('to', 'to must not be less than from');
      return finishClearing(
        writer,
        params.id,
        await act(id, (draft) => startRemoving(draft, from, to)),
      );
    },

    endLine: async ({ act, params, input }) =>
      finishClearing(writer, params.id, await act(input.id, startEndingLine)),
  };
}
