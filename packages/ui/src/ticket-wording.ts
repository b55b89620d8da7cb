import type { AlertAccess, Contact, Ticket } from '@vqc/models';
import { CODE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import { groupsAhead, mayComeBack, ticketStage, upcoming } from '@vqc/rules';
import { formatTicketNumber } from './format';
import { type Fact, type Standing, standing, type Words } from './guest-words';
import { describeHold, describeNotice, estimateFact } from './join-wording';

/** Each has a message of its name, and one for its advice. */
const LOOKS = {
  inLine: ['live', 'queue'],
  headBack: ['wait', 'bell'],
  held: ['wait', 'pause'],
  late: ['live', 'clock'],
  called: ['admit', 'door'],
  atDoor: ['wait', 'door'],
  overdue: ['wait', 'clock'],
  admitted: ['admit', 'check'],
  left: ['live', 'leave'],
  ended: ['wait', 'lock'],
  removed: ['stop', 'warning'],
  screenshot: ['wait', 'camera'],
} as const;

export function describe(words: Words, name: keyof typeof LOOKS): Standing {
  const [tone, icon] = LOOKS[name];
  return standing(tone, icon, words[name](), words[`${name}Advice`]());
}

export function describeEnding(words: Words, ticket: Ticket): Standing {
  const { status, expiryCause } = ticket;
  if (status === 'admitted' || status === 'left') return describe(words, status);
  if (mayComeBack(ticket)) {
    const name = status === 'noshow' ? status : 'expired';
    const advice = `${words[`${name}Advice`]()} ${words.secondChance()}`;
    return standing('stop', name === 'noshow' ? 'warning' : 'clock', words[name](), advice);
  }
  if (expiryCause === 'day') return standing('stop', 'clock', words.expired(), words.dayOver());
  return describe(words, expiryCause === 'removed' ? expiryCause : 'ended');
}

/** What has happened to a ticket, and what its guest should do now. */
export function describeTicket(words: Words, ticket: Ticket, now: number): Standing {
  const stage = ticketStage(ticket, now);
  if (stage === 'ended') return describeEnding(words, ticket);
  if (stage === 'waiting') return describe(words, 'inLine');
  return describe(words, stage === 'next' ? 'headBack' : stage);
}

/** The forecast, and the time to look again for as long as it is still to come. */
export function describeTimes(
  words: Words,
  { turnAt, lookAgainAt }: Ticket,
  now: number,
  clockOffsetMs: number,
): { turn: string | null; lookAgainBy: string | null } {
  const timeOf = (at: string | null): string | null => at && words.clockTime(at, clockOffsetMs);
  const time = timeOf(upcoming(turnAt, now));
  return {
    turn: turnAt && (time ? words.turnAt({ time }) : words.turnSoon()),
    lookAgainBy: timeOf(upcoming(lookAgainAt, now)),
  };
}

/** What the venue has to say. A waiting ticket tells of a hold in its heading. */
export function ticketNotices(words: Words, ticket: Ticket): Standing[] {
  const stopped = ticket.held && ticket.status === 'called';
  return [
    ...(stopped ? [describeHold(words, words.timeStands())] : []),
    ...describeNotice(words, ticket),
  ];
}

/** The estimate shows only until there is a forecast. */
export function waitingFacts(words: Words, ticket: Ticket): Fact[] {
  const ahead = groupsAhead(ticket);
  const group =
    ahead === 0
      ? { label: words.yourGroup(), value: words.next() }
      : { label: words.groupsAhead(), value: words.number(ahead) };
  if (ticket.turnAt || ticket.held) return [group];
  return [estimateFact(words, ticket.estimatedWaitMin), group];
}

export function stubFacts(words: Words, { number, token }: Ticket): Fact[] {
  return [
    { label: words.ticket(), value: formatTicketNumber(number) },
    { label: words.lastFour(), value: token.slice(-CODE_LENGTH.lastFour) },
  ];
}

/** `Group 7 · Party of 3`, or as much of it as applies. */
export function describeCompany(words: Words, { groupNo, partySize, status }: Ticket): string {
  const group = status === 'called' && words.group({ number: Number(groupNo) });
  return [group, partySize > 1 && words.party({ count: partySize })].filter(Boolean).join(' · ');
}

/** A line's worth, for a tab's title or a row of a list. */
export function summarizeTicket(words: Words, ticket: Ticket, now: number): string {
  if (ticketStage(ticket, now) !== 'waiting') return describeTicket(words, ticket, now).title;
  return `${words.position()} ${words.number(ticket.position ?? 1)}`;
}

/** A heartbeat and a little more. After that, silence means the phone slept or the socket died. */
const LIVE_FOR_MS = 35_000;

export function describeFreshness(
  words: Words,
  contact: Contact,
  heardAt: number,
  now: number,
): { live: boolean; text: string } {
  if (contact === 'streaming' && now - heardAt < LIVE_FOR_MS)
    return { live: true, text: words.live() };
  const minutes = Math.floor((now - heardAt) / MINUTE_MS);
  const when = minutes < 1 ? words.justNow() : words.ago({ time: words.duration(minutes) });
  return {
    live: false,
    text: words[contact === 'offline' ? 'updatedOffline' : 'updated']({ when }),
  };
}

const WHY_KEEP_OPEN = {
  granted: 'alertsLocked',
  unasked: 'alertsLocked',
  denied: 'alertsDenied',
  unavailable: 'alertsNone',
} as const;

export function describeKeepOpen(
  words: Words,
  { notifications }: AlertAccess,
  lookAgainBy: string | null,
): Standing {
  const why = words[WHY_KEEP_OPEN[notifications]]();
  if (!lookAgainBy) return standing('live', 'info', words.keepOpen(), why);
  return standing('live', 'info', words.keepOpenFrom({ time: lookAgainBy }), words.putAway());
}
