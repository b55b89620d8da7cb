import type { AlertAccess, Contact, ExpiryCause, LineFigures, Ticket } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { groupsAhead, type TicketStage, ticketStage } from '@vqc/rules';
import { formatAgo, formatCount, formatMinutes, formatTicketNumber } from './format';
import type { IconName } from './icons';

export interface Standing {
  tone: 'live' | 'admit' | 'wait' | 'stop';
  icon: IconName;
  title: string;
  advice: string;
}

export interface Fact {
  label: string;
  value: string;
}

export const guestWords = {
  join: 'Join line',
  joining: 'Joining…',
  promise: 'No name, no phone number, no sign-in. Wait wherever you like until you are called.',
  partySize: 'People in your party',
  partyHint: (max: number): string => `One ticket for up to ${max}. Arrive together.`,
  checkAgain: 'Check again',
  lineAt: 'The line at',
  finding: 'Finding the line…',
  findTitle: 'Join a line',
  findAdvice: 'Type the six characters on the venue’s poster.',
  unknownTitle: 'No line has this code',
  unknownAdvice: 'It may have been changed. Scan the poster at the entrance, or type its code.',
  offlineAdvice: 'The line will appear as soon as you have a signal.',
  codeLabel: 'Venue code',
  findLine: 'Find the line',
  qrLabel: 'Ticket QR code',
  turnOnAlerts: 'Turn on alerts',
  timeLeft: 'Time left to arrive',
  stillInLine: 'You have not left yet.',
  leave: 'Leave line',
  leaveTitle: 'Leave the line?',
  leaveWarning: 'You give up your place. If you join again, you start at the back.',
  leaveConfirm: 'Yes, leave',
  stay: 'Keep my place',
  backToLine: 'See the line',
} as const;

export const screenshotAdvice: Standing = {
  tone: 'wait',
  icon: 'camera',
  title: 'Take a screenshot',
  advice: 'This ticket may not open again without a signal. A picture of it gets you in too.',
};

const ASK_OR_REJOIN = 'Ask at the entrance: staff can call you again. Or join the line again.';

const LIVE: Record<Exclude<TicketStage, 'ended'>, Standing> = {
  waiting: {
    tone: 'live',
    icon: 'queue',
    title: 'You are in line',
    advice: 'Wait wherever you like.',
  },
  next: {
    tone: 'wait',
    icon: 'bell',
    title: 'Head back now',
    advice: 'You are in the next group to be called.',
  },
  called: {
    tone: 'admit',
    icon: 'door',
    title: 'It’s your turn',
    advice: 'Go to the entrance and show this code.',
  },
  overdue: {
    tone: 'wait',
    icon: 'clock',
    title: 'Time is up',
    advice: 'Show this at the entrance: staff can call you again.',
  },
};

const ENDED: Record<'admitted' | 'left' | 'noshow' | ExpiryCause, Standing> = {
  admitted: {
    tone: 'admit',
    icon: 'check',
    title: 'You’re in',
    advice: 'Your ticket was scanned at the entrance. Enjoy! You can close this now.',
  },
  left: {
    tone: 'live',
    icon: 'leave',
    title: 'You left the line',
    advice: 'Changed your mind? You can join again at the back.',
  },
  noshow: {
    tone: 'stop',
    icon: 'warning',
    title: 'Marked as a no-show',
    advice: `Staff did not find you. ${ASK_OR_REJOIN}`,
  },
  window: {
    tone: 'stop',
    icon: 'clock',
    title: 'Ticket expired',
    advice: `The time to arrive ran out. ${ASK_OR_REJOIN}`,
  },
  day: {
    tone: 'stop',
    icon: 'clock',
    title: 'Ticket expired',
    advice: 'It waited 24 hours without being called. Join again if you still want to get in.',
  },
  line_ended: {
    tone: 'wait',
    icon: 'lock',
    title: 'The line has ended',
    advice: 'The venue is calling nobody else. There is no need to keep waiting.',
  },
  removed: {
    tone: 'stop',
    icon: 'warning',
    title: 'Removed from the line',
    advice: 'The venue cleared part of the line. Ask at the entrance, or scan its poster again.',
  },
};

export function describeEnding({ status, expiryCause }: Ticket): Standing {
  const own = status === 'admitted' || status === 'left' || status === 'noshow';
  return ENDED[own ? status : (expiryCause ?? 'window')];
}

/** What has happened to a ticket, and what its guest should do now. */
export function describeTicket(ticket: Ticket, now: number): Standing {
  const stage = ticketStage(ticket, now);
  return stage === 'ended' ? describeEnding(ticket) : LIVE[stage];
}

interface JoinSituation {
  line: LineFigures | null;
  contact: Contact;
  busy: string | null;
  problem: { code: string; message: string } | null;
}

/** What stands between a guest and the line, each thing said once. */
export function joinNotices({ line, contact, busy, problem }: JoinSituation): Standing[] {
  const notices: Standing[] = [];
  if (contact === 'offline') {
    const advice = busy ? 'Still trying. Keep this open.' : 'These figures may be out of date.';
    notices.push({ tone: 'stop', icon: 'offline', title: 'No connection', advice });
  } else if (problem && problem.code !== line?.refusal?.code) {
    notices.push({ tone: 'stop', icon: 'warning', title: problem.message, advice: '' });
  }
  if (line?.refusal) {
    const advice = 'This screen updates by itself when you can join.';
    notices.push({ tone: 'wait', icon: 'door', title: line.refusal.message, advice });
  }
  return notices;
}

function waitFact(minutes: number | null): Fact {
  return { label: 'Estimated wait', value: formatMinutes(Math.max(1, minutes ?? 0)) };
}

export function lineFacts(line: LineFigures): Fact[] {
  const waiting = { label: 'Waiting', value: formatCount(line.waiting) };
  return line.accepting ? [waiting, waitFact(line.estimatedWaitMin)] : [waiting];
}

export function waitingFacts(ticket: Ticket): Fact[] {
  const ahead = groupsAhead(ticket);
  const group =
    ahead === 0
      ? { label: 'Your group', value: 'Next' }
      : { label: 'Groups ahead', value: formatCount(ahead) };
  return [waitFact(ticket.estimatedWaitMin), group];
}

export function stubFacts({ number, token }: Ticket): Fact[] {
  return [
    { label: 'Ticket', value: formatTicketNumber(number) },
    { label: 'Last four', value: token.slice(-CODE_LENGTH.lastFour) },
  ];
}

/** `Group 7 · Party of 3`, or as much of it as applies. */
export function describeCompany({ groupNo, partySize, status }: Ticket): string {
  const group = status === 'called' && `Group ${groupNo}`;
  return [group, partySize > 1 && `Party of ${partySize}`].filter(Boolean).join(' · ');
}

/** A heartbeat and a little more. After that, silence means the phone slept or the socket died. */
const LIVE_FOR_MS = 35_000;

export function describeFreshness(
  contact: Contact,
  heardAt: number,
  now: number,
): { live: boolean; text: string } {
  if (contact === 'streaming' && now - heardAt < LIVE_FOR_MS) return { live: true, text: 'Live' };
  const lead = contact === 'offline' ? 'Offline — updated' : 'Updated';
  return { live: false, text: `${lead} ${formatAgo(heardAt, now)}` };
}

const WHY_KEEP_OPEN: Record<AlertAccess['notifications'], string> = {
  granted: 'Your call may not reach a locked phone.',
  unasked: 'Your call may not reach a locked phone.',
  denied: 'Notifications are off, so your call shows only here.',
  unavailable: 'Your call shows only here, so leave the screen on.',
};

export function describeKeepOpen({ notifications }: AlertAccess): Standing {
  const advice = WHY_KEEP_OPEN[notifications];
  return { tone: 'live', icon: 'info', title: 'Keep this screen open', advice };
}
