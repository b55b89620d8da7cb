import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Log } from '../domain/context';

/** For the database, the log and the files being served. */
const SPARE_FILES = 96;
/** Never given to guests' sockets: staff and short requests use them. */
const KEPT_FREE = { least: 256, share: 0.1 };
/** The longest that a commit waits for a crowd's connections to be accepted. */
const LET_IN_FOR_MS = 20;

/** Node has raised it as far as it may by now. Windows has no such limit. */
function openFileLimit(): number {
  const report: { userLimits?: { open_files: { soft: number | 'unlimited' } } } =
    process.report.getReport();
  return Number(report.userLimits?.open_files.soft) || Infinity;
}

/**
 * Shares out the process's open files. Once they are gone the system resets every new connection, a
 * door's too, so before that the oldest that is neither staff's nor a guest's socket makes way.
 */
export class Connections {
  readonly limit = openFileLimit();
  private readonly most = this.limit - SPARE_FILES;
  private readonly mostGuests = Math.min(
    this.most - KEPT_FREE.least,
    Math.floor(this.most * (1 - KEPT_FREE.share)),
  );
  /** Oldest first. */
  private readonly expendable = new Set<Duplex>();
  private readonly kept = new Set<Duplex>();
  private hasWarned = false;
  private acceptedAtPause = 0;
  /** How many there have been. */
  accepted = 0;

  constructor(
    http: Server,
    private readonly log: Log,
  ) {
    const { expendable, kept } = this;
    function forget(this: Duplex): void {
      if (!expendable.delete(this)) kept.delete(this);
    }
    http.on('connection', (wire) => {
      this.accepted += 1;
      expendable.add(wire.on('close', forget));
      if (expendable.size + kept.size > this.most) this.makeWay();
    });
  }

  /** No more may be left idle or waiting. */
  get areScarce(): boolean {
    return this.expendable.size + this.kept.size > this.mostGuests;
  }

  /**
   * Waits a turn of the event loop, and more while each brings a connection. Node accepts only one
   * a turn, so with a sync to a slow disk in every turn, a door behind a crowd would wait seconds.
   */
  async letIn(): Promise<void> {
    const until = performance.now() + LET_IN_FOR_MS;
    await setImmediate();
    while (this.acceptedAtPause !== this.accepted && performance.now() < until) {
      this.acceptedAtPause = this.accepted;
      await setImmediate();
    }
  }

  keep(wire: Duplex): void {
    if (this.expendable.delete(wire)) this.kept.add(wire);
  }

  /** False when there is no room for the guest's socket, and they have to poll. */
  keepForGuest(wire: Duplex): boolean {
    const hasRoom = this.kept.size < this.mostGuests;
    if (hasRoom) this.keep(wire);
    else this.warn();
    return hasRoom;
  }

  private makeWay(): void {
    const [oldest] = this.expendable;
    if (oldest) this.expendable.delete(oldest.destroy());
    this.warn();
  }

  private warn(): void {
    if (this.hasWarned) return;
    this.hasWarned = true;
    this.log.warn(
      { openFiles: this.limit },
      'Open files are running out, so further guests poll instead of hearing at once. Raise the open-file limit: LimitNOFILE in systemd, or ulimit -n.',
    );
  }
}
