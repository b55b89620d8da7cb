import type { ReactNode } from 'react';
import type { RingProps } from './ring';

/** react-native-progress would share react-native-svg with the charts, and so with every load. */
export function Ring({ progress, size, thickness, color, unfilledColor }: RingProps): ReactNode {
  const hole = size / 2 - thickness;
  return (
    <div
      style={{
        width: size,
        height: size,
        borderRadius: '50%',
        background: `conic-gradient(${color} ${progress}turn, ${unfilledColor} 0)`,
        WebkitMask: `radial-gradient(transparent ${hole - 1}px, black ${hole}px)`,
      }}
    />
  );
}
