import type { ListedSession } from '@vqc/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { useVenue } from '@/hooks/use-venue';
import { sessionPath } from '@/lib/paths';
import { formatSession, formatTurnout } from '../wording';

interface SessionLinkProps {
  label: string;
  session: ListedSession;
  today: string;
}

export function SessionLink({ label, session, today }: SessionLinkProps): ReactNode {
  const timeZone = useVenue((venue) => venue.timeZone);
  return (
    <Card label={label}>
      <LinkRow
        icon="chart"
        label={formatSession(session, today, timeZone)}
        hint={formatTurnout(session)}
        onPress={() => router.push(sessionPath(session.venueId, session.id))}
      />
    </Card>
  );
}
