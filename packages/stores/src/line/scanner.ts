import type { Api, ApiError, Result } from '@vqc/api';
import type { ScanResult } from '@vqc/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createActionIds } from '../action-ids';

/** What a guest showed: a QR, or the number and characters beneath it. */
export type Shown = { token: string } | { number: number; lastFour: string };

/** Staff's word to admit a ticket before its call, or one that is too late or does not fit. */
type Override = 'early' | 'anyway';

/** How many of the party came, or whether to admit anyway. */
type Question = 'party' | 'anyway';

export interface Scan {
  shown: Shown;
  override?: Override;
  /** The server's verdict, or why there is none. A failure says nothing about the ticket. */
  answer: Result<ScanResult>;
}

export interface ScannerState {
  checking: boolean;
  /** The scan whose result is showing. */
  scan: Scan | null;
  /** The last admission here, whose party can still be corrected. */
  admitted: ScanResult | null;
  /** By the server's clock. */
  admittedAt: number;
  /** The next scan drops it, so that no answer goes to another ticket. */
  question: Question | null;
  ask: (question: Question | null) => void;
  check: (shown: Shown, override?: Override) => Promise<void>;
  correctParty: (partySize: number) => Promise<Result<ScanResult>>;
  dismiss: () => void;
}

export type Scanner = StoreApi<ScannerState>;

const NOBODY_ADMITTED: ApiError = {
  status: 409,
  code: 'not_admitted',
  message: 'Scan a ticket first',
};

export function createScanner(api: Api, venueId: string, deviceId: string): Scanner {
  const withId = createActionIds();

  function send(shown: Shown, override?: Override): Promise<Result<ScanResult>> {
    // The override is no part of the key: showing a ticket again repeats an unanswered admission.
    return withId(JSON.stringify(shown), (id) => {
      const options = { id, deviceId, early: override === 'early', anyway: override === 'anyway' };
      if ('token' in shown) return api.scan({ ...shown, ...options, venueId });
      return api.scanManually({ id: venueId }, { ...shown, ...options });
    });
  }

  return createStore<ScannerState>((set, get) => ({
    checking: false,
    scan: null,
    admitted: null,
    admittedAt: 0,
    question: null,

    ask: (question) => set({ question }),

    check: async (shown, override) => {
      if (get().checking) return;
      // The last guest's green must not stand for this one while the answer is on its way.
      set({ checking: true, scan: null, question: null });
      const answer = await send(shown, override);
      const [, verdict] = answer;
      if (verdict?.result === 'admit') set({ admitted: verdict, admittedAt: api.serverNow() });
      set({ checking: false, scan: { shown, override, answer } });
    },

    correctParty: async (partySize) => {
      const ticketId = get().admitted?.ticketId;
      if (!ticketId) return [NOBODY_ADMITTED, null];
      const answer = await withId(`party ${ticketId} ${partySize}`, (id) =>
        api.correctParty({ id: venueId, ticketId }, { id, partySize }),
      );
      const isLast = get().admitted?.ticketId === ticketId;
      if (answer[1] && isLast) set({ admitted: answer[1], scan: null, question: null });
      return answer;
    },

    dismiss: () => set({ scan: null, question: null }),
  }));
}
