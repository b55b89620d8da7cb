import type { LineTicket } from '@vqc/models';
import { createLineStore, type LineState } from '@vqc/stores/line/line';
import { createLineActions, type LineActions } from '@vqc/stores/line/line-actions';
import { createContext, use, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

export type QueueSheet = 'find' | 'gate' | 'hold' | 'join' | 'paper' | 'settings' | LineTicket;

interface OpenLine {
  store: StoreApi<LineState>;
  actions: LineActions;
}

interface QueueScreen {
  openSheet: (sheet: QueueSheet) => void;
  /** Offers to take a no-show back. */
  offerUndo: (tickets: LineTicket[]) => void;
}

export const LineContext = createContext<OpenLine | null>(null);
export const QueueScreenContext = createContext<QueueScreen | null>(null);

/** Keeps the open venue's line live for as long as the caller is mounted. */
export function useLiveLine(): OpenLine {
  const { id, venue } = useOpenVenue();
  const [line] = useState(() => ({
    store: createLineStore(api, id),
    actions: createLineActions(api, id, () => {
      // With no stream to bring the change, the next poll could be 10 s away.
      if (venue.getState().connection !== 'live') venue.refresh();
    }),
  }));

  useEffect(() => {
    const { refresh, receive } = line.store.getState();
    refresh();
    return venue.followLine({ onTickets: receive, onGap: refresh });
  }, [line, venue]);

  return line;
}

export function useOpenLine(): OpenLine {
  const line = use(LineContext);
  if (!line) throw new Error('This belongs inside a LineContext');
  return line;
}

export function useQueueScreen(): QueueScreen {
  const screen = use(QueueScreenContext);
  if (!screen) throw new Error('This belongs inside the Queue manager');
  return screen;
}

export function useLine<Part>(select: (state: LineState) => Part): Part {
  return useStore(useOpenLine().store, select);
}
