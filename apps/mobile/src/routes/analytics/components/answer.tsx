import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { NotLoaded } from '@/components/states';
import type { Loaded } from '@/hooks/use-focus-load';
import { PlanRefusal } from './plan-notice';

interface AnswerProps<Data> {
  to: Loaded<Data>;
  /** For a part of a screen whose main answer already says that it is out of date. */
  secondary?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws what was loaded, or why there is nothing. Old figures stay up, marked as old. */
export function Answer<Data>({ to, secondary, children }: AnswerProps<Data>): ReactNode {
  const { data, error, reload } = to;
  if (error?.code === 'plan_limit') return <PlanRefusal error={error} />;
  if (!data) return <NotLoaded error={error} onRetry={reload} />;
  return (
    <>
      {error && !secondary && (
        <Banner
          icon="offline"
          message={`${error.message.replace(/\.$/, '')}. These figures may be out of date.`}
        >
          <Button label="Try again" onPress={reload} />
        </Banner>
      )}
      {children(data)}
    </>
  );
}
