import type { ApiError } from '@vqc/api';
import { PLAN_LIMIT_MESSAGES } from '@vqc/rules';
import type { ReactNode } from 'react';
import { Refusal } from '@/components/refusal';
import { useVenue } from '@/hooks/use-venue';

interface PlanRefusalProps {
  error: ApiError | null;
}

/** A limit of the plan. Only administrators can act on it, so only they are led to Plan. */
export function PlanRefusal({ error }: PlanRefusalProps): ReactNode {
  const planVenueId = useVenue(({ id, role }) => (role === 'admin' ? id : undefined));
  return <Refusal error={error} planVenueId={planVenueId} />;
}

const historyLimit = { status: 403, code: 'plan_limit', message: PLAN_LIMIT_MESSAGES.history };

export function HistoryLimit(): ReactNode {
  return <PlanRefusal error={historyLimit} />;
}
