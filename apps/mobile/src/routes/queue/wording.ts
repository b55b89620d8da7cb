import type { Group, LineTicket } from '@vqc/models';
import { peopleIn } from '@vqc/rules';
import type { NextCall } from '@vqc/stores/line/line-list';
import { formatCount, formatQuantity, formatTicketNumber } from '@vqc/ui/format';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';

export function formatPeople(people: number): string {
  return formatQuantity(people, 'person', 'people');
}

/** `#012`, or `3 tickets` */
export function nameTickets(tickets: LineTicket[]): string {
  const [first, second] = tickets;
  if (first && !second) return formatTicketNumber(first.number);
  return formatQuantity(tickets.length, 'ticket');
}

/** `3 tickets`, and `· 7 people` if there are parties among them. */
export function sizeUp(tickets: LineTicket[]): string {
  const people = peopleIn(tickets);
  const count = formatQuantity(tickets.length, 'ticket');
  return people === tickets.length ? count : `${count} · ${formatPeople(people)}`;
}

/** `6 people, room for 4` */
export function formatShortage({ group, room }: Pick<NextCall, 'group' | 'room'>): string {
  const left = room > 0 ? `room for ${formatCount(room)}` : 'no room';
  return `${formatPeople(peopleIn(group))}, ${left}`;
}

/** Longer than a request may take, so the group is from an earlier press whose reply was lost. */
const REPLAYED_AFTER_MS = 20_000;

export function announceCall({ groupNo, tickets }: Group): void {
  const ageMs = api.serverNow() - Date.parse(tickets[0]?.calledAt ?? '');
  if (ageMs > REPLAYED_AFTER_MS) {
    showToast(`Your last try did call group ${groupNo}. Press again for another.`);
    return;
  }
  showToast(`Called group ${groupNo}: ${nameTickets(tickets)}`, 'success');
}

export function announceRemoval({ ended }: { ended: number }): void {
  showToast(`Removed ${formatQuantity(ended, 'ticket')}`, 'success');
}
