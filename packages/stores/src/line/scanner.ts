import type { Api, ApiError, Result } from '@vqc/api';
import type { ScanResult } from '@vqc/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createActionIds } from '../action-ids';

/** What a guest showed: a QR, or the number and characters beneath it. */
export type Shown = { token: string } | { number: number; lastFour: string };

export interface Scan {
  shown: Shown;
  early: boolean;
  /** The server's verdict, or why there is none. A failure says nothing about the ticket. */
  answer: Result<ScanResult>;
}

export interface ScannerState {
  checking: boolean;
  /** The scan whose result is showing. */
  scan: Scan | null;
  /** The last admission here, whose party can still be corrected. */
  admitted: ScanResult | null;
  check: (shown: Shown, early?: boolean) => Promise<void>;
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

  function send(shown: Shown, early: boolean): Promise<Result<ScanResult>> {
    // `early` is no part of the key: showing a ticket again repeats an unanswered early admission.
    return withId(JSON.stringify(shown), (id) => {
      const options = { id, deviceId, early };
      if ('token' in shown) return api.scan({ ...shown, ...options, venueId });
      return api.scanManually({ id: venueId }, { ...shown, ...options });
    });
  }

  return createStore<ScannerState>((set, get) => ({
    checking: false,
    scan: null,
    admitted: null,

    check: async (shown, early = false) => {
      if (get().checking) return;
      // The last guest's green must not stand for this one while the answer is on its way.
      set({ checking: true, scan: null });
      const answer = await send(shown, early);
      const [, verdict] = answer;
      const admitted = verdict?.result === 'admit' ? verdict : get().admitted;
      set({ checking: false, scan: { shown, early, answer }, admitted });
    },

    correctParty: async (partySize) => {
      const ticketId = get().admitted?.ticketId;
      if (!ticketId) return [NOBODY_ADMITTED, null];
      const answer = await withId(`party ${ticketId} ${partySize}`, (id) =>
        api.correctParty({ id: venueId, ticketId }, { id, partySize }),
      );
      if (answer[1]) set({ admitted: answer[1], scan: null });
      return answer;
    },

    dismiss: () => set({ scan: null }),
  }));
}
