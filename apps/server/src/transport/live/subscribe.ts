import { type StreamAuth, streamAuthSchema } from '@vqc/models';
import type { WebSocket } from 'ws';
import { checkBody, checkParams } from '../../core/input';
import { notFound, signInRequired } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { MemberRow, TokenRow } from '../../db/tables';
import { noteSeen } from '../../domain/access/last-seen';
import { beyondPass, requireMember } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { noteContact } from '../../domain/count/doors';
import { newestTicket } from '../../domain/line/tickets';
import type { Audience } from './audience';
import { planTeller } from './plan-news';

interface Listening {
  /** A screen is a board or a display. A guest with no live ticket is ticketless. */
  listener: 'staff' | 'screen' | 'guest' | 'ticketless';
  addTo: (audience: Audience, socket: WebSocket) => () => void;
  /** Throws a refusal once the caller's access has ended. */
  onPing?: () => void;
}

/** What a socket's first message entitles it to. */
export interface Subscription extends Listening {
  state: VenueState;
  /** Missing for a board. */
  caller?: TokenRow;
  /** What the limit on sockets counts by. */
  key: string;
}

function asMember(
  context: Context,
  state: VenueState,
  { ownerId, scope }: TokenRow,
  deviceId?: string,
): Listening {
  const member = (): MemberRow => requireMember(state, ownerId, 'member', context.now());
  const noteAlive = (): void => noteSeen(context, member(), context.now());
  if (scope === 'sensor') throw beyondPass(scope);
  noteAlive();
  if (scope === 'display') {
    return {
      listener: 'screen',
      addTo: ({ displays }, socket) => displays.add(socket, ownerId),
      onPing: noteAlive,
    };
  }

  let tellPlan: (() => void) | undefined;
  return {
    listener: 'staff',
    addTo({ members }, socket) {
      tellPlan = planTeller(context, state, socket);
      return members.add(socket, member(), deviceId);
    },
    onPing() {
      noteAlive();
      if (deviceId) noteContact(context, state, deviceId);
      tellPlan?.();
    },
  };
}

async function asGuest(context: Context, state: VenueState, guestId: string): Promise<Listening> {
  const ticket = await newestTicket(context.db, state, guestId);
  return {
    listener: ticket?.endedAt === null ? 'guest' : 'ticketless',
    addTo: ({ guests }, socket) =>
      guests.add(socket, guestId, state.line.ofGuest(guestId) ?? ticket),
  };
}

async function listenAs(
  context: Context,
  state: VenueState,
  caller: TokenRow | undefined,
  { token, deviceId }: StreamAuth,
): Promise<Listening> {
  if (caller?.kind === 'user') return asMember(context, state, caller, deviceId);
  if (caller) return asGuest(context, state, caller.ownerId);
  if (token !== state.venue.boardKey) throw signInRequired();
  return { listener: 'screen', addTo: ({ boards }, socket) => boards.add(socket) };
}

export async function readSubscription(
  context: Context,
  venueId: string,
  message: unknown,
): Promise<Subscription> {
  const auth = checkBody(streamAuthSchema, message);
  const { id } = checkParams({ id: venueId });
  const caller = await context.tokens.find(auth.token);
  const state = await context.mirror.read(String(id));
  const listening = await listenAs(context, state, caller, auth);
  return {
    ...listening,
    state,
    caller,
    key: caller?.hash ?? auth.token,
    onPing() {
      // Another server may have erased the venue before this one read its last change.
      if (!context.mirror.peek(state.venue.id)) throw notFound('Venue');
      listening.onPing?.();
    },
  };
}
