import type { Words } from './guest-words';
import { describeProblem } from './join-wording';

interface Progress {
  busy: string | null;
  problem: { code: string; task?: string } | null;
}

/** An action that asks before it acts, and how it is going. */
export interface Question {
  label: string;
  title: string;
  advice: string;
  confirmLabel: string;
  cancelLabel: string;
  danger?: boolean;
  busy: boolean;
  problem: string | null;
}

export function describeFailure(words: Words, { problem }: Progress, task: string): string | null {
  return problem?.task === task ? describeProblem(words, problem) : null;
}

export function leaveQuestion(words: Words, progress: Progress): Question {
  const failure = describeFailure(words, progress, 'leaving');
  return {
    label: words.leave(),
    title: words.leaveTitle(),
    advice: words.leaveAdvice(),
    confirmLabel: words.leaveConfirm(),
    cancelLabel: words.stay(),
    danger: true,
    busy: progress.busy === 'leaving',
    problem: failure && `${words.stillInLine()} ${failure}`,
  };
}

export function lateQuestion(words: Words, progress: Progress): Question {
  return {
    label: words.runLate(),
    title: words.runLateTitle(),
    advice: words.runLateAdvice(),
    confirmLabel: words.runLateConfirm(),
    cancelLabel: words.onMyWay(),
    busy: progress.busy === 'delaying',
    problem: describeFailure(words, progress, 'delaying'),
  };
}
