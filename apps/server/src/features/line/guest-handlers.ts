import { isLive } from '@vqc/rules';
import { notFound } from '../../core/refusals';
import type { Db, TicketRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { findTicket } from '../../domain/line/tickets';
import { boardView, lineFigures, ticketView } from '../../domain/line/views';
import { venueIdOfBoardKey, venueIdOfJoinCode } from '../../domain/venue/lookup';
import type { Handlers } from '../call';
import { endTickets } from './endings';
import { join } from './joining';

async function ownTicket(db: Db, ticketId: string, customerId: string): Promise<TicketRow> {
  const ticket = await findTicket(db, 'id', ticketId);
  if (ticket?.customerId !== customerId) throw notFound('Ticket');
  return ticket;
}

export function guestHandlers({
  db,
  mirror,
  writer,
  publicUrl,
}: Context): Handlers<'getLine' | 'getBoard' | 'joinLine' | 'getTicket' | 'leaveLine'> {
  return {
    getLine: async ({ params }) =>
      lineFigures(await mirror.read(await venueIdOfJoinCode(db, params.joinCode))),

    getBoard: async ({ params }) =>
      boardView(await mirror.read(await venueIdOfBoardKey(db, params.key)), publicUrl()),

    joinLine: async ({ input, caller }) =>
      writer.run(await venueIdOfJoinCode(db, input.joinCode), (draft) =>
        ticketView(draft.state, join(draft, caller.ownerId, input)),
      ),

    async getTicket({ params, caller }) {
      const { venueId, seq } = await ownTicket(db, params.ticketId, caller.ownerId);
      const state = await mirror.read(venueId);
      // An ended ticket is read again, so that it is no older than the version it is sent with.
      const ticket = state.line.get(seq) ?? (await ownTicket(db, params.ticketId, caller.ownerId));
      return ticketView(state, ticket);
    },

    async leaveLine({ params, caller }) {
      const { venueId } = await ownTicket(db, params.ticketId, caller.ownerId);
      return writer.run(venueId, async (draft) => {
        const ticket = await ownTicket(await draft.query(), params.ticketId, caller.ownerId);
        const [left] = await endTickets(draft, isLive(ticket.status) ? [ticket] : [], {
          status: 'left',
        });
        return ticketView(draft.state, left ?? ticket);
      });
    },
  };
}
