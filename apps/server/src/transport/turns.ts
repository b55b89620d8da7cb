import type { Connections } from './connections';

/** Bounds the guests' share of a turn of the event loop, of a commit and of the database's pool. */
const AT_ONCE = 32;

/**
 * Lets a crowd's work through a little at a time, so that a press is never far from the front. Node
 * accepts one connection a turn and a door's may be the last of thousands, so work also waits while
 * they are coming in.
 */
export class Turns {
  private readonly waiting: (() => void)[] = [];
  private running = 0;
  private acceptedBefore = 0;
  private isScheduled = false;

  constructor(
    private readonly connections: Connections,
    private readonly first: 'oldest' | 'newest',
  ) {}

  async take<T>(work: () => T | Promise<T>): Promise<T> {
    await new Promise<void>((start) => {
      this.waiting.push(start);
      this.schedule();
    });
    try {
      return await work();
    } finally {
      this.running -= 1;
      this.schedule();
    }
  }

  private schedule(): void {
    if (this.isScheduled || this.waiting.length === 0 || this.running === AT_ONCE) return;
    this.isScheduled = true;
    setImmediate(() => {
      this.isScheduled = false;
      const { accepted, areScarce } = this.connections;
      if (accepted === this.acceptedBefore || areScarce) this.startSome();
      this.acceptedBefore = accepted;
      this.schedule();
    });
  }

  private startSome(): void {
    const room = AT_ONCE - this.running;
    const starting = this.waiting.splice(this.first === 'oldest' ? 0 : -room, room);
    this.running += starting.length;
    for (const start of starting) start();
  }
}
