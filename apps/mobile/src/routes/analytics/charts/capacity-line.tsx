import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { heightOf, type Plot } from './plot';

interface CapacityLineProps {
  plot: Plot;
  /** One for each equal slice of the width. */
  capacities: number[];
}

export const capacityDashes = [6, 4];

export function CapacityLine({ plot, capacities }: CapacityLineProps): ReactNode {
  const slice = plot.width / capacities.length;
  const steps = capacities.map((capacity, index) => {
    const y = heightOf(capacity, plot);
    return `${index === 0 ? `M0 ${y}` : `V${y}`}H${(index + 1) * slice}`;
  });
  return (
    <Path
      testID="capacity-line"
      d={steps.join('')}
      fill="none"
      stroke={plot.colors.wait}
      strokeWidth={1.5}
      strokeDasharray={capacityDashes}
    />
  );
}
