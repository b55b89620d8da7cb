import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { Card } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { useVenue } from '@/hooks/use-venue';
import { sessionPath } from '@/lib/paths';
import { api } from '@/lib/stores';
import { useHistory } from '../hooks/use-history';
import { formatSession, formatTurnout } from '../wording';

interface LastSessionProps {
  today: string;
}

/** The morning after, today is empty, and whoever opens Analytics has come for last night. */
export function LastSession({ today }: LastSessionProps): ReactNode {
  const id = useVenue((venue) => venue.id);
  const { data } = useHistory(useCallback(() => api.listSessions({ id }, { limit: 1 }), [id]));
  const session = data?.sessions[0];
  if (!session) return null;
  return (
    <Card label="Last session">
      <LinkRow
        icon="chart"
        label={formatSession(session, today)}
        hint={formatTurnout(session)}
        onPress={() => router.push(sessionPath(id, session.id))}
      />
    </Card>
  );
}
