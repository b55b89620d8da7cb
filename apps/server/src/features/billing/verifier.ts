export interface Purchase {
  /** The store's id for this payment. A renewal has a new one. */
  id: string;
  expiresAt: number;
}

/** Asks a store about a receipt. Null means that the store does not accept it. */
export type ReceiptVerifier = (receipt: string, now: number) => Promise<Purchase | null>;
