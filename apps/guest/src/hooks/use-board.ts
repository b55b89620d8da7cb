import { createApi, isUnanswered } from '@vqc/api';
import type { Board, BoardEvent, Contact } from '@vqc/models';
import { useEffect, useState } from 'preact/hooks';
import { onReturn } from '@/lib/on-return';
import { useNow } from './use-now';

interface LiveBoard {
  board: Board | null;
  contact: Contact;
  heardAt: number;
}

const api = createApi({ baseUrl: () => location.origin, token: () => null });

export function useBoard(key: string, sent: Board | null): LiveBoard & { now: number } {
  const [live, setLive] = useState<LiveBoard>({
    board: sent,
    contact: 'polling',
    heardAt: api.serverNow(),
  });

  useEffect(() => {
    if (!sent) return;
    const update = (change: Partial<LiveBoard>): void => setLive((old) => ({ ...old, ...change }));
    let connected = false;

    const stream = api.openStream<BoardEvent>({
      venueId: sent.venueId,
      boardKey: key,
      onEvent: (board) => update({ board }),
      onContact: (isConnected) => {
        connected = isConnected;
        if (connected) update({ contact: 'streaming', heardAt: api.serverNow() });
      },
      poll: async () => {
        const [error, board] = await api.getBoard({ key });
        if (error && isUnanswered(error)) update({ contact: 'offline' });
        // A reply carries no version, so it yields to the stream.
        else if (!connected) update({ board, contact: 'polling', heardAt: api.serverNow() });
      },
    });
    const stopListening = onReturn(stream.wake);
    return () => {
      stopListening();
      stream.close();
    };
  }, [key, sent]);

  return { ...live, now: useNow(api.serverNow) };
}
