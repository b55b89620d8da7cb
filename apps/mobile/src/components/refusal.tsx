import type { ApiError } from '@vqc/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { venuePath } from '@/lib/paths';
import { Banner } from './banner';
import { Button } from './button';

interface RefusalProps {
  error: ApiError | null;
  /** A venue that this person administers: a plan limit then leads to its Plan screen. */
  planVenueId?: string;
  /** Called before leaving for Plan, to close a sheet. */
  onLeave?: () => void;
}

/** Why an action failed, in the server's words. */
export function Refusal({ error, planVenueId, onLeave }: RefusalProps): ReactNode {
  if (!error) return null;
  if (error.code !== 'plan_limit' || !planVenueId) {
    return (
      <Banner
        tone="stop"
        icon={error.status === 0 ? 'offline' : 'warning'}
        message={error.message}
      />
    );
  }
  const openPlan = (): void => {
    onLeave?.();
    router.push(venuePath(planVenueId, 'plan'));
  };
  return (
    <Banner tone="wait" icon="plan" message={error.message}>
      <Button label="See plans" onPress={openPlan} />
    </Banner>
  );
}
