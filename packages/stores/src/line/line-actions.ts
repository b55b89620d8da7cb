import type { Api, Result } from '@vqc/api';
import type { Group, LineTicket, ReplyOf, Ticket } from '@vqc/models';
import { createActionIds, type WithId } from '../action-ids';

type Tickets = Promise<Result<ReplyOf<'markNoShow'>>>;
type Ended = Promise<Result<ReplyOf<'endLine'>>>;

export interface LineActions {
  call: (thoseWhoFit: boolean) => Promise<Result<Group>>;
  markNoShow: (tickets: LineTicket[]) => Tickets;
  undoNoShow: (tickets: LineTicket[]) => Tickets;
  callAgain: (tickets: LineTicket[]) => Promise<Result<Group>>;
  issue: (partySize: number) => Promise<Result<Ticket>>;
  removeRange: (from: number, to: number) => Ended;
  end: () => Ended;
}

/** What staff do to a line. Each is safe to try again after a lost reply. */
export function createLineActions(
  api: Api,
  venueId: string,
  afterEach: () => void = () => {},
): LineActions {
  const venue = { id: venueId };
  const ids = createActionIds();
  const withId: WithId = (key, send) => ids(key, send).finally(afterEach);

  function onTickets<Data>(
    name: string,
    send: (
      params: typeof venue,
      input: { id: string; ticketIds: string[] },
    ) => Promise<Result<Data>>,
  ): (tickets: LineTicket[]) => Promise<Result<Data>> {
    return (tickets) => {
      const ticketIds = tickets.map((ticket) => ticket.id);
      return withId(`${name} ${ticketIds}`, (id) => send(venue, { id, ticketIds }));
    };
  }

  return {
    // Both kinds of call share a key: either button after a lost reply is the same call again.
    call: (thoseWhoFit) => withId('call', (id) => api.callGroup(venue, { id, thoseWhoFit })),
    markNoShow: onTickets('no-show', api.markNoShow),
    undoNoShow: onTickets('undo', api.undoNoShow),
    callAgain: onTickets('again', api.callAgain),
    issue: (partySize) =>
      withId(`issue ${partySize}`, (id) => api.issueTicket(venue, { id, partySize })),
    removeRange: (from, to) =>
      withId(`remove ${from} ${to}`, (id) => api.removeRange(venue, { id, from, to })),
    end: () => withId('end', (id) => api.endLine(venue, { id })),
  };
}
