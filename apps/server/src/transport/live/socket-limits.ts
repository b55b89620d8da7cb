import { Refusal } from '../../core/refusals';
import type { Subscription } from './subscribe';

const MOST_PER_TOKEN = { guest: 10, ticketless: 10, staff: 200, screen: 200 };
/** A ticket is limited where it is taken. A token costs nothing, so these go by network. */
const MOST_TICKETLESS_PER_NETWORK = 500;

/** How many sockets each token, and each network's guests without a ticket, hold open. */
export class SocketLimits {
  private readonly open = new Map<string, number>();

  /** Refuses a socket over a limit, or returns what frees its place. No `network` means no limit on it. */
  take({ key, listener }: Subscription, network: string | undefined): () => void {
    const limits = new Map([[key, MOST_PER_TOKEN[listener]]]);
    if (listener === 'ticketless' && network) limits.set(network, MOST_TICKETLESS_PER_NETWORK);
    for (const [counted, most] of limits) {
      if ((this.open.get(counted) ?? 0) >= most)
        throw new Refusal(429, 'too_many_sockets', 'Too many sockets');
    }
    const keys = [...limits.keys()];
    this.count(keys, 1);
    return () => this.count(keys, -1);
  }

  private count(keys: string[], change: number): void {
    for (const key of keys) {
      const open = (this.open.get(key) ?? 0) + change;
      if (open > 0) this.open.set(key, open);
      else this.open.delete(key);
    }
  }
}
