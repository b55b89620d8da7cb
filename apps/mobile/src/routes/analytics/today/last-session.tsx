import { type ReactNode, useCallback } from 'react';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { SessionLink } from '../components/session-link';
import { useHistory } from '../hooks/use-history';

interface LastSessionProps {
  today: string;
}

/** The morning after, today is empty, and whoever opens Analytics has come for last night. */
export function LastSession({ today }: LastSessionProps): ReactNode {
  const { id } = useOpenVenue();
  const load = useCallback(() => api.listSessions({ id }, { limit: 1, without: 'quiet' }), [id]);
  const session = useHistory(load).data?.sessions[0];
  return session && <SessionLink label="Last session" session={session} today={today} />;
}
