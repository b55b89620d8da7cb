import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, type PressableProps, View } from 'react-native';
import { isSecondTap } from './double-tap';

/** Here a key hears only screen readers and keyboards: thumbs land on the `TouchLayer`. */
export function useTapProps(onTap: () => void): PressableProps {
  return { onPress: onTap };
}

export interface TouchLayerProps {
  /** For each thumb that lands, with its place in the layer. */
  onTouch: (x: number, y: number) => void;
  onRelease: () => void;
}

/**
 * Covers a group of keys. React Native lets one control be pressed at a time, and Android gives a
 * second finger to the view under the first, so two thumbs need one view that hears them both.
 */
export function TouchLayer({ onTouch, onRelease }: TouchLayerProps): ReactNode {
  const lastSeen = useRef(new Map<string, number>());

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    for (const touch of nativeEvent.changedTouches) {
      const { identifier, timestamp, locationX, locationY } = touch;
      // Thumbs that land together may each be reported along with the other.
      if (lastSeen.current.get(identifier) === timestamp) continue;
      lastSeen.current.set(identifier, timestamp);
      if (!isSecondTap(touch)) onTouch(locationX, locationY);
    }
  }

  return (
    <View
      testID="touch-layer"
      collapsable={false}
      className="absolute inset-0"
      onTouchStart={onTouchStart}
      onTouchEnd={onRelease}
      onTouchCancel={onRelease}
    />
  );
}
