import type { FastifyReply } from 'fastify';
import type { Sender } from '../../features/call';
import type { Traffic } from '../traffic';

/** Few calls ask about their sender, so nothing is worked out until one does. */
export class HttpSender implements Sender {
  constructor(
    private readonly reply: FastifyReply,
    private readonly traffic: Traffic,
  ) {}

  get limited(): boolean {
    return this.traffic.limited;
  }

  get network(): string {
    return this.traffic.networkOf(this.reply.request.raw);
  }

  get viaUntrustedProxy(): boolean {
    return this.traffic.isViaUntrustedProxy(this.reply.request.raw);
  }

  get signal(): AbortSignal {
    const abandoned = new AbortController();
    if (this.reply.raw.closed) abandoned.abort();
    else this.reply.raw.once('close', () => abandoned.abort());
    return abandoned.signal;
  }
}
