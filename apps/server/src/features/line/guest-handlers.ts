import type { Ticket } from '@vqc/models';
import { isLive, ticketLinkOf } from '@vqc/rules';
import type { Write } from '../../core/draft';
import { once } from '../../core/once';
import { notFound } from '../../core/refusals';
import type { Db, TicketRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { readWithForecast } from '../../domain/line/forecast';
import { findTicket, isHeldBy } from '../../domain/line/tickets';
import { boardView, joinUrlOf, lineFigures, ticketView } from '../../domain/line/views';
import { venueIdOfBoardKey, venueIdOfJoinCode } from '../../domain/venue/lookup';
import type { Call, Handlers } from '../call';
import { endTickets } from './endings';
import { join } from './joining';
import { Networks, type Origin } from './networks';
import { runLate } from './second-chance';

type TicketCall = Pick<Call<'getTicket'>, 'params' | 'caller'>;

async function ownTicket(db: Db, { params, caller }: TicketCall): Promise<TicketRow> {
  const ticket = await findTicket(db, 'id', params.ticketId);
  if (!ticket || !isHeldBy(ticket, caller.ownerId)) throw notFound('Ticket');
  return ticket;
}

export function guestHandlers(
  context: Context,
): Handlers<
  'getLine' | 'getBoard' | 'joinLine' | 'getTicket' | 'leaveLine' | 'runLate' | 'linkTicket'
> {
  const { db, mirror, writer, tokens, publicUrl } = context;
  const networks = new Networks(context);

  async function show(ticket: TicketRow): Promise<Ticket> {
    const state = await readWithForecast(context, ticket.venueId);
    // An ended ticket is read again, so that it is no older than the version it is sent with.
    const newest = state.line.get(ticket.seq) ?? (await findTicket(db, 'id', ticket.id));
    return ticketView(state, newest ?? ticket);
  }

  return {
    async getLine({ params }) {
      const venueId = await venueIdOfJoinCode(db, params.joinCode);
      return lineFigures(await readWithForecast(context, venueId));
    },

    async getBoard({ params }) {
      const venueId = await venueIdOfBoardKey(db, params.key);
      return boardView(await readWithForecast(context, venueId), publicUrl());
    },

    async joinLine({ input, caller, sender }) {
      const seen = await readWithForecast(context, await venueIdOfJoinCode(db, input.joinCode));
      const write = (origin?: Origin): Promise<TicketRow> =>
        writer.run(seen.venue.id, (draft) => join(draft, seen, caller.ownerId, input, origin));
      return show(await (sender.limited ? networks.watch(seen, sender.network, write) : write()));
    },

    getTicket: async (call) => show(await ownTicket(db, call)),

    async leaveLine(call) {
      const ticket = await ownTicket(db, call);
      await writer.run(ticket.venueId, async (draft) => {
        const current = await ownTicket(await draft.query(), call);
        if (isLive(current.status)) await endTickets(draft, [current], { status: 'left' });
      });
      return show(ticket);
    },

    async runLate(call) {
      const ticket = await ownTicket(db, call);
      const write: Write = (command) => writer.run(ticket.venueId, command);
      await once(write, `runLate ${ticket.id}`, call.input.id, async (draft) =>
        runLate(draft, await ownTicket(await draft.query(), call)),
      );
      return show(ticket);
    },

    async linkTicket(call) {
      const { id: ticketId, venueId } = await ownTicket(db, call);
      const key = await writer.runAcross([], ({ trx }) =>
        tokens.issue(trx, 'guest', ticketId, 'ticket'),
      );
      const { venue } = await mirror.read(venueId);
      return { link: ticketLinkOf(joinUrlOf(venue, publicUrl()), { ticketId, key }) };
    },
  };
}
