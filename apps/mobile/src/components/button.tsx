import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Icon } from './icon';
import { Prose } from './text';
import { Touchable } from './touchable';

const variants = {
  primary: { surface: 'border-action bg-action', tone: 'on-fill' },
  secondary: { surface: 'border-edge bg-raised', tone: 'ink' },
  danger: { surface: 'border-stop bg-stop-soft', tone: 'stop' },
  plain: { surface: 'border-transparent', tone: 'live' },
} as const;

export type ButtonVariant = keyof typeof variants;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the pink action, of which a screen has one. */
  variant?: ButtonVariant;
  icon?: IconName;
  large?: boolean;
  /** Shows progress and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Counts every tap. */
  repeats?: boolean;
  /** A fuller name for screen readers, which should contain the label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  large = false,
  busy = false,
  disabled = false,
  repeats,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { surface, tone } = variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      repeats={repeats}
      // Not `disabled` while busy, which would drop the keyboard's focus.
      onPress={() => busy || onPress()}
      className={clsx(
        'rounded-control flex-row items-center justify-center gap-2 border px-4 py-2',
        large ? 'min-h-16' : 'min-h-12',
        surface,
        className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={large ? 24 : 20} />}
      <Prose strong tone={tone} size={large ? 'lg' : 'sm'} className="shrink text-center">
        {label}
      </Prose>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Counts every tap, for stepping through numbers, days or pages. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  disabled = false,
  repeats,
}: IconButtonProps): ReactNode {
  const { surface, tone } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={clsx('rounded-control h-12 w-12 items-center justify-center border', surface)}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
