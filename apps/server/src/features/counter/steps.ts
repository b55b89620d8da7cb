import type { CommitSteps } from '../../core/writer';
import { saveAmendments } from '../../domain/count/session-records';
import { refreshOffer } from './offered-exits';

export const counterSteps: CommitSteps = {
  async after(draft) {
    await saveAmendments(draft);
    await refreshOffer(draft);
  },
};
