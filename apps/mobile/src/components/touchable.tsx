import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';
import { guardSpot, isSecondTap } from '@/platform/double-tap';
import { pressOnSpace } from '@/platform/space-key';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Counts every tap, as a stepper does. */
  repeats?: boolean;
}

/**
 * What every control is made of. A double tap is one action: the second tap reaches neither this
 * control nor whatever the first one put in its place.
 */
export function Touchable({
  onPress,
  repeats = false,
  role = 'button',
  disabled,
  className,
  ...props
}: TouchableProps): ReactNode {
  // For Enter, react-native-web hands on the browser's own event, which has no `nativeEvent`.
  function press({ nativeEvent: tap }: Partial<GestureResponderEvent> = {}): void {
    if (disabled || (tap && isSecondTap(tap))) return;
    if (tap && !repeats) guardSpot(tap);
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...(role !== 'button' && pressOnSpace(press))}
      className={clsx('active:opacity-70', disabled && 'opacity-45', className)}
      {...props}
    />
  );
}
