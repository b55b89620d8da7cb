import type { Contact, Hold, LineFigures } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { CODE_ALPHABET } from '@vqc/rules';
import { type Fact, type Standing, standing, type Words } from './guest-words';

interface Problem {
  code: string;
  field?: string;
}

interface JoinSituation {
  line: LineFigures | null;
  contact: Contact;
  busy?: string | null;
  problem?: Problem | null;
}

/** What is wrong with a cleaned join code, or null if it could exist. */
export function describeBadCode(words: Words, code: string): string | null {
  const character = [...code].find((each) => !CODE_ALPHABET.includes(each));
  if (character) return words.codeStray({ character });
  return code.length === CODE_LENGTH.join ? null : words.codeLength({ count: code.length });
}

/** Why a code leads to no line. */
export function describeNoLine(words: Words, problem: Problem | null): Standing {
  if (problem?.code === 'venue_gone')
    return standing('wait', 'lock', words.gone(), words.goneAdvice());
  return standing('wait', 'warning', words.unknown(), words.unknownAdvice());
}

/** A refusal is told by its code, since the server's own message is in English. */
export function describeProblem(
  words: Words,
  { code, field }: Problem,
  line?: LineFigures | null,
): string {
  const known: Record<string, string> = {
    no_connection: words.offline(),
    timeout: words.offline(),
    queue_not_open: words.notOpen({ count: line?.waiting ?? 0 }),
    line_full: words.lineFull(),
    partySize: words.partyTooLarge({ count: line?.maxPartySize ?? 1 }),
    network_limit: words.networkLimit(),
    ticket_lost: words.ticketLost(),
    link_dead: words.linkDead(),
  };
  return known[field ?? code] ?? words.failed();
}

export function describeHold(words: Words, advice = words.heldAdvice()): Standing {
  return standing('wait', 'pause', words.held(), advice);
}

export function describeNotice(words: Words, { notice }: Hold): Standing[] {
  return notice ? [standing('live', 'call', words.notice(), notice)] : [];
}

/** What stands between a guest and the line, each thing said once. */
export function joinNotices(
  words: Words,
  { line, contact, busy, problem }: JoinSituation,
): Standing[] {
  const notices: Standing[] = [];
  if (contact === 'offline') {
    const advice = busy ? words.stillTrying() : words.outOfDate();
    notices.push(standing('stop', 'offline', words.offline(), advice));
  } else if (problem && problem.code !== line?.refusal?.code) {
    notices.push(standing('stop', 'warning', describeProblem(words, problem, line)));
  }
  if (!line) return notices;
  if (line.refusal) {
    const title = describeProblem(words, line.refusal, line);
    notices.push(standing('wait', 'door', title, words.refusalAdvice()));
  }
  if (line.held) notices.push(describeHold(words));
  return [...notices, ...describeNotice(words, line)];
}

export function estimateFact(words: Words, minutes: number | null): Fact {
  return { label: words.estimate(), value: words.duration(Math.max(1, minutes ?? 0)) };
}

/** The figures for a newcomer. Once there is a forecast, the estimate becomes a footnote. */
export function lineFacts(
  words: Words,
  line: LineFigures,
  clockOffsetMs: number,
): { facts: Fact[]; footnote?: string } {
  const waiting = { label: words.waiting(), value: words.number(line.waiting) };
  const estimate = estimateFact(words, line.estimatedWaitMin);
  if (!line.accepting) return { facts: [waiting] };
  if (!line.turnAt) return { facts: [waiting, estimate] };
  const value = words.around({ time: words.clockTime(line.turnAt, clockOffsetMs) });
  return {
    facts: [waiting, { label: words.yourTurn(), value }],
    footnote: `${estimate.label} · ${estimate.value}`,
  };
}
