import { type StreamAuth, streamAuthSchema } from '@vqc/models';
import { checkBody, checkParams } from '../../core/input';
import { signInRequired } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { MemberRow, TokenRow } from '../../db/tables';
import { noteSeen } from '../../domain/access/last-seen';
import { beyondPass, requireMember } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { noteContact } from '../../domain/count/doors';
import { newestTicket } from '../../domain/line/tickets';
import type { Audience } from './audiences';
import type { WiredSocket } from './send';

/** What a socket's first message entitles it to. */
export interface Subscription {
  state: VenueState;
  /** Missing for a board. */
  caller?: TokenRow;
  /** What the limit on sockets counts by. */
  key: string;
  addTo: (audience: Audience, socket: WiredSocket) => () => void;
  onPing?: () => void;
}

function memberSubscription(
  context: Context,
  state: VenueState,
  caller: TokenRow,
  { deviceId }: StreamAuth,
): Subscription {
  const member = (): MemberRow => requireMember(state, caller.ownerId, 'member', context.now());
  return {
    state,
    caller,
    key: caller.hash,
    addTo: ({ members }, socket) => members.add(socket, member(), deviceId),
    onPing: () => {
      noteSeen(context, member(), context.now());
      if (deviceId) noteContact(context, state, deviceId);
    },
  };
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
  if (!caller) {
    if (auth.token !== state.venue.boardKey) throw signInRequired();
    return { state, key: auth.token, addTo: ({ boards }, socket) => boards.add(socket) };
  }
  if (caller.scope === 'sensor' || caller.scope === 'display') throw beyondPass(caller.scope);
  if (caller.kind === 'user') return memberSubscription(context, state, caller, auth);

  const { ownerId, hash } = caller;
  const ticket = await newestTicket(context.db, state, ownerId);
  return {
    state,
    caller,
    key: hash,
    addTo: ({ guests }, socket) =>
      guests.add(socket, ownerId, state.line.ofGuest(ownerId) ?? ticket),
  };
}
