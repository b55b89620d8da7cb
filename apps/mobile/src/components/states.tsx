import { type ApiError, NO_CONNECTION } from '@vqc/api';
import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Button } from './button';
import { Icon } from './icon';
import { Heading, Prose } from './text';
import { type Hue, tintTones } from './tone';

interface LoadingStateProps {
  label?: string;
}

export function LoadingState({ label = 'Loading' }: LoadingStateProps): ReactNode {
  const colors = useColors();
  return (
    <View role="status" className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator aria-hidden size="large" color={colors.live} />
      <Prose tone="quiet">{label}</Prose>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Hue;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'live',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[420px] grow items-center justify-center gap-3 self-center py-8">
      <View
        className={clsx(
          'rounded-card h-16 w-16 items-center justify-center border',
          tintTones[tone],
        )}
      >
        <Icon name={icon} tone={tone} size={30} />
      </View>
      <Heading size="2xl" className="max-w-full text-center">
        {title}
      </Heading>
      {message && (
        <Prose tone="quiet" className="max-w-full text-center">
          {message}
        </Prose>
      )}
      {children && <View className="w-full gap-3 pt-2">{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  error: ApiError;
  onRetry: () => void;
}

/** A load that failed, with "No connection" told apart from a refusal. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const retry = <Button label="Try again" icon="reset" onPress={onRetry} />;
  if (error.code === NO_CONNECTION.code) {
    return (
      <EmptyState
        icon="offline"
        tone="quiet"
        title="No connection"
        message="Check the signal or Wi-Fi, then try again."
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="warning" tone="stop" title="That did not load" message={error.message}>
      {retry}
    </EmptyState>
  );
}

interface NotLoadedProps extends LoadingStateProps {
  error: ApiError | null;
  onRetry: () => void;
}

/** Stands in for what is still loading, or has failed to. */
export function NotLoaded({ error, onRetry, label }: NotLoadedProps): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState label={label} />;
}
