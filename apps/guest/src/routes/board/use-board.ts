import { createApi, isUnanswered } from '@vqc/api';
import type { Board, BoardEvent, Contact } from '@vqc/models';
import { steadyLine } from '@vqc/rules';
import { useEffect, useState } from 'preact/hooks';
import { useNow } from '@/hooks/use-now';
import { onReturn } from '@/lib/on-return';

interface LiveBoard {
  board: Board | null;
  contact: Contact;
  heardAt: number;
}

const api = createApi({ baseUrl: () => location.origin, token: () => null });

export function useBoard(
  key: string,
  sent: Board | null,
): LiveBoard & { now: number; clockOffsetMs: number } {
  const [live, setLive] = useState<LiveBoard>({
    board: sent,
    contact: 'polling',
    heardAt: api.serverNow(),
  });

  useEffect(() => {
    if (!sent) return;
    const update = (change: Partial<LiveBoard>): void => setLive((old) => ({ ...old, ...change }));
    const show = (board: Board | null): void =>
      setLive((old) => ({ ...old, board: board && steadyLine(old.board, board, api.serverNow()) }));
    let connected = false;

    const stream = api.openStream<BoardEvent>({
      venueId: sent.venueId,
      boardKey: key,
      onEvent: show,
      onContact: (isConnected) => {
        if (isConnected) update({ contact: 'streaming', heardAt: api.serverNow() });
        // Not live from this moment: the poll that follows may hang for a long time.
        else if (connected) update({ contact: 'offline' });
        connected = isConnected;
      },
      poll: async () => {
        const [error, board] = await api.getBoard({ key });
        // A reply carries no version, so it yields to the stream.
        if (connected) return;
        if (error && isUnanswered(error)) return update({ contact: 'offline' });
        show(board);
        update({ contact: 'polling', heardAt: api.serverNow() });
      },
    });
    const stopListening = onReturn(stream.wake);
    return () => {
      stopListening();
      stream.close();
    };
  }, [key, sent]);

  return { ...live, now: useNow(api.serverNow), clockOffsetMs: api.clock.offsetMs() };
}
