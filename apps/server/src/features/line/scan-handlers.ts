import type { ScanResult } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem } from '@vqc/rules';
import { once } from '../../core/once';
import { badInput } from '../../core/refusals';
import type { Db, TicketRow } from '../../db/tables';
import { writeAs } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { findTicket, requireTickets, ticketsNumbered } from '../../domain/line/tickets';
import type { Handlers } from '../call';
import { admit, correctParty, UNKNOWN_TICKET } from './admission';
import { limitGuesses } from './guesses';

async function ticketOfQr(db: Db, content: string): Promise<TicketRow | undefined> {
  const token = cleanCode(content);
  return codeProblem(token, CODE_LENGTH.token) ? undefined : findTicket(db, 'token', token);
}

export function scanHandlers({
  db,
  mirror,
  writer,
  now,
}: Context): Handlers<'scan' | 'scanManually' | 'correctParty'> {
  const asGuess = limitGuesses(now);
  return {
    async scan({ input, caller: { ownerId: userId } }) {
      const venueId = input.venueId?.toLowerCase() ?? (await ticketOfQr(db, input.token))?.venueId;
      if (!venueId) return UNKNOWN_TICKET;
      if (!input.venueId && !(await mirror.read(venueId)).members.has(userId))
        return UNKNOWN_TICKET;
      return once(writeAs(writer, venueId, userId, 'member'), 'scan', input.id, async (draft) =>
        admit(draft, await ticketOfQr(await draft.query(), input.token), { ...input, userId }),
      );
    },

    scanManually({ act, params, input, caller, sender }) {
      const lastFour = cleanCode(input.lastFour);
      const problem = codeProblem(lastFour, CODE_LENGTH.lastFour);
      if (problem) throw badInput('lastFour', problem);
      const check = (): Promise<ScanResult> =>
        act(input.id, async (draft) => {
          const tickets = await ticketsNumbered(await draft.query(), params.id, input.number);
          const ticket = tickets.find(({ token }) => token.endsWith(lastFour));
          return admit(draft, ticket, { ...input, userId: caller.ownerId });
        });
      return sender.limited ? asGuess(caller.ownerId, check) : check();
    },

    correctParty: ({ act, params, input, caller }) =>
      act(input.id, async (draft) => {
        const [ticket] = await requireTickets(draft, [params.ticketId]);
        return correctParty(draft, ticket as TicketRow, caller.ownerId, input.partySize);
      }),
  };
}
