import type { CommitSteps } from '../../core/writer';
import { offerRoom } from './at-door';
import { callAutomatically } from './auto-calling';
import { noteNextDeadline, passDeadlines } from './deadlines';

export const lineSteps: CommitSteps = {
  before: passDeadlines,
  async after(draft) {
    await offerRoom(draft);
    if (draft.venue.heldAt === null) await callAutomatically(draft);
    noteNextDeadline(draft);
  },
};
