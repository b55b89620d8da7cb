import { type ReactNode, useCallback, useState } from 'react';
import { LinkRow } from '@/components/link-row';
import { Pager } from '@/components/pager';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { Answer } from '../components/answer';
import { useHistory } from '../hooks/use-history';
import { formatSession, formatTurnout } from '../wording';

const limit = 8;

interface CompareSheetProps {
  sessionId: string;
  today: string;
  onChoose: (sessionId: string) => void;
  onClose: () => void;
}

export function CompareSheet({
  sessionId,
  today,
  onChoose,
  onClose,
}: CompareSheetProps): ReactNode {
  const { id, timeZone } = useVenueFields('id', 'timeZone');
  const [offset, setOffset] = useState(0);
  const page = useHistory(
    useCallback(() => api.listSessions({ id }, { offset, limit, without: 'quiet' }), [id, offset]),
    { pagesOf: id },
  );

  return (
    <Sheet title="Compare with" onClose={onClose}>
      <Answer to={page}>
        {({ sessions, total, offset: shown }) => {
          const others = sessions.filter((session) => session.id !== sessionId);
          return (
            <>
              {others.length === 0 && (
                <Prose tone="quiet">No other session here. The next reset records one.</Prose>
              )}
              {others.map((session) => (
                <LinkRow
                  key={session.id}
                  label={formatSession(session, today, timeZone)}
                  hint={formatTurnout(session)}
                  onPress={() => onChoose(session.id)}
                />
              ))}
              <Pager
                of="sessions to compare with"
                offset={shown}
                size={limit}
                total={total}
                onTurn={setOffset}
              />
            </>
          );
        }}
      </Answer>
    </Sheet>
  );
}
