import type { Api, Result } from '@vqc/api';
import type { Group, Hold, HoldChange, LineTicket, ReplyOf, Ticket } from '@vqc/models';
import { createActionIds, type WithId } from '../action-ids';
import type { TicketRange } from './pinned-places';

type Ended = Promise<Result<ReplyOf<'endLine'>>>;

export interface LineActions {
  call: (thoseWhoFit: boolean) => Promise<Result<Group>>;
  callChosen: (tickets: LineTicket[]) => Promise<Result<Group>>;
  markNoShow: (tickets: LineTicket[]) => Promise<Result<ReplyOf<'markNoShow'>>>;
  undoNoShow: (tickets: LineTicket[]) => Promise<Result<ReplyOf<'undoNoShow'>>>;
  callAgain: (tickets: LineTicket[]) => Promise<Result<Group>>;
  issue: (partySize: number) => Promise<Result<Ticket>>;
  changeHold: (change: HoldChange) => Promise<Result<Hold>>;
  removeRange: (range: TicketRange) => Ended;
  removeBurst: (burstId: string) => Ended;
  allowBurst: (burstId: string) => Promise<Result<unknown>>;
  end: () => Ended;
  /** For when a sheet closes: whatever is done next is a new action, and no retry. */
  forget: () => void;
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
    callChosen: onTickets('chosen', api.callGroup),
    markNoShow: onTickets('no-show', api.markNoShow),
    undoNoShow: onTickets('undo', api.undoNoShow),
    callAgain: onTickets('again', api.callAgain),
    issue: (partySize) =>
      withId(`issue ${partySize}`, (id) => api.issueTicket(venue, { id, partySize })),
    changeHold: (change) => api.changeQueue(venue, change).finally(afterEach),
    removeRange: ({ first: { seq: fromSeq }, last: { seq: toSeq } }) =>
      withId(`remove ${fromSeq} ${toSeq}`, (id) => api.removeRange(venue, { id, fromSeq, toSeq })),
    removeBurst: (burstId) =>
      withId(`burst ${burstId}`, (id) => api.removeBurst({ ...venue, burstId }, { id })),
    allowBurst: (burstId) => api.allowBurst({ ...venue, burstId }).finally(afterEach),
    end: () => withId('end', (id) => api.endLine(venue, { id })),
    forget: ids.forget,
  };
}
