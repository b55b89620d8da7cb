export interface UserRow {
  id: string;
  email: string;
  proUntil: number | null;
  createdAt: number;
}

export interface SignInCodeRow {
  email: string;
  hash: string;
  guesses: number;
  expiresAt: number;
}

export interface TokenRow {
  hash: string;
  kind: 'user' | 'guest';
  /** A user's id, or a guest's, which exists nowhere else but on their tickets. */
  ownerId: string;
  expiresAt: number;
}

export interface PurchaseRow {
  hash: string;
  userId: string;
  expiresAt: number;
}

export interface AccountTables {
  users: UserRow;
  signInCodes: SignInCodeRow;
  tokens: TokenRow;
  purchases: PurchaseRow;
}
