import type { PassKind } from '@vqc/models';

export interface UserRow {
  id: string;
  email: string;
  proUntil: number | null;
  /** A date to which `plan grant` gave Pro. It ends by each venue's own clock. */
  proLastDay: string | null;
  createdAt: number;
}

export interface SignInCodeRow {
  email: string;
  /** The tag of the network that asked for it. */
  asker: string;
  hash: string;
  guesses: number;
  /** JSON: a tag for each of those guesses that came from another network. */
  strangers: string;
  expiresAt: number;
}

export interface SignInLinkRow {
  email: string;
  hash: string;
  expiresAt: number;
}

export interface TokenRow {
  hash: string;
  kind: 'user' | 'guest';
  /** Narrows a user's token to what a pass may do, or a guest's to one ticket. */
  scope: PassKind | 'ticket' | null;
  /** The id of the user, the pass or the ticket. A guest's exists nowhere else but on their tickets. */
  ownerId: string;
  expiresAt: number;
}

export interface PurchaseRow {
  hash: string;
  userId: string;
  expiresAt: number;
}
