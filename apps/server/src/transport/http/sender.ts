import type { FastifyReply } from 'fastify';
import type { Sender } from '../../features/call';
import { networkOf } from '../network';

/** Few calls ask about their sender, so nothing is worked out until one does. */
export class HttpSender implements Sender {
  constructor(
    private readonly reply: FastifyReply,
    readonly limited: boolean,
  ) {}

  get network(): string {
    return networkOf(this.reply.request.ip);
  }

  get signal(): AbortSignal {
    const abandoned = new AbortController();
    if (this.reply.raw.closed) abandoned.abort();
    else this.reply.raw.once('close', () => abandoned.abort());
    return abandoned.signal;
  }
}
