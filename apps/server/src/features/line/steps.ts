import type { CommitSteps } from '../../core/writer';
import { callAutomatically } from './auto-calling';
import { noteNextDeadline, passDeadlines } from './deadlines';

export const lineSteps: CommitSteps = {
  before: passDeadlines,
  async after(draft) {
    await callAutomatically(draft);
    noteNextDeadline(draft);
  },
};
