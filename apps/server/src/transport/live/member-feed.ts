import type { Door, MemberEvent } from '@vqc/models';
import { DEFAULT_PAGE_SIZE, MAX_TICKETS_AT_ONCE, SECOND_MS } from '@vqc/models/limits';
import type { WebSocket } from 'ws';
import type { Change, VenueState } from '../../core/venue-state';
import type { MemberRow, VenueRow } from '../../db/tables';
import { accessRemoved, hasAccess } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { doorViews } from '../../domain/count/doors';
import { marksView } from '../../domain/count/marks';
import { countView } from '../../domain/count/views';
import { livePage } from '../../domain/line/tickets';
import { lineTicketViews } from '../../domain/line/views';
import { settingsView } from '../../domain/venue/views';
import { doorsNews } from './doors-news';
import { paced } from './pace';
import { refuse, send } from './send';

interface Device {
  socket: WebSocket;
  userId: string;
  deviceId?: string;
  /** What its last count held, apart from the version. */
  lastCount?: string;
}

/** Each press goes to every device, so the more there are, the more counts are merged into one. */
const COUNT_GAP = { msPerDevice: 5, mostMs: 250 };

function accessEvent({ status, role }: Pick<MemberRow, 'status' | 'role'>): MemberEvent {
  return { type: 'access', status, role };
}

/** Keeps the devices of a venue's members up to date. */
export class MemberFeed {
  private readonly devices = new Set<Device>();
  private venue: VenueRow;
  private readonly sendCounts = paced(
    () => this.sendCount(this.devices),
    () => Math.min(COUNT_GAP.mostMs, COUNT_GAP.msPerDevice * this.devices.size),
  );
  private readonly sendDoors = doorsNews(
    () => this.doors(),
    () => this.context.now(),
    (doors) => this.send(this.devices, this.doorsEvent(doors)),
  );
  /** Ticket by ticket, the end of a long line would be megabytes for each device. */
  private readonly sendLine = paced(
    () => this.send(this.devices, this.lineEvent()),
    () => SECOND_MS,
  );

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {
    this.venue = state.venue;
  }

  /** Sends the current state, and returns what ends the subscription. */
  add(socket: WebSocket, member: MemberRow, deviceId?: string): () => void {
    const device: Device = { socket, userId: member.userId, deviceId };
    this.devices.add(device);
    this.sendCount([device]);
    for (const event of [
      this.settingsEvent(),
      this.doorsEvent(this.doors()),
      accessEvent(member),
      this.lineEvent(),
    ]) {
      this.send([device], event);
    }
    return () => this.devices.delete(device);
  }

  publish(change: Change): void {
    const venueBefore = this.venue;
    this.venue = change.venue;
    for (const member of change.members) this.sendAccess(member);
    if (this.devices.size === 0) return;

    if (
      venueBefore !== change.venue &&
      this.settingsOf(venueBefore) !== this.settingsOf(change.venue)
    ) {
      this.send(this.devices, this.settingsEvent());
    }
    this.sendCounts();
    if (change.tickets.length >= MAX_TICKETS_AT_ONCE) this.sendLine();
    else if (change.tickets.length > 0) {
      const tickets = lineTicketViews(this.state, change.tickets);
      this.send(this.devices, { type: 'ticket', version: change.counter.version, tickets });
    }
    if (change.doors.length > 0) this.sendDoors();
  }

  private send(devices: Iterable<Device>, event: MemberEvent): void {
    const message = JSON.stringify(event);
    const now = this.context.now();
    for (const device of devices) {
      // A pass runs out by the clock, with no change to tell of it.
      const member = this.state.members.get(device.userId);
      if (hasAccess(member, now)) send(device.socket, message, 'staff');
      else this.dismiss(device, member?.role ?? 'staff');
    }
  }

  private dismiss(device: Device, role: MemberRow['role']): void {
    this.devices.delete(device);
    send(device.socket, JSON.stringify(accessEvent({ status: 'revoked', role })), 'staff');
    refuse(device.socket, accessRemoved());
  }

  private sendAccess(member: MemberRow): void {
    const own = [...this.devices].filter((device) => device.userId === member.userId);
    this.send(own, accessEvent(member));
  }

  private sendCount(devices: Iterable<Device>): void {
    const count = countView(this.state);
    const figures = JSON.stringify({ ...count, version: 0 });
    for (const device of devices) {
      const door =
        device.deviceId === undefined ? undefined : this.state.doors.get(device.deviceId);
      const held = figures + door?.marks;
      if (held === device.lastCount) continue;
      device.lastCount = held;
      this.send([device], { type: 'count', ...count, marks: marksView(door) });
    }
  }

  private settingsOf(venue: VenueRow): string {
    return JSON.stringify(settingsView(venue, ''));
  }

  private settingsEvent(): MemberEvent {
    const { venue, counter } = this.state;
    return {
      type: 'settings',
      version: counter.version,
      ...settingsView(venue, this.context.publicUrl()),
    };
  }

  private doors(): Door[] {
    return doorViews(this.state, this.context.now());
  }

  private doorsEvent(doors: Door[]): MemberEvent {
    return { type: 'doors', version: this.state.counter.version, doors };
  }

  private lineEvent(): MemberEvent {
    const tickets = lineTicketViews(
      this.state,
      livePage(this.state.line, 0, DEFAULT_PAGE_SIZE).tickets,
    );
    return { type: 'ticket', version: this.state.counter.version, tickets, restart: true };
  }
}
