import type { ReactNode } from 'react';
import { Circle } from 'react-native-progress';

export interface RingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  thickness: number;
  color: string;
  unfilledColor: string;
}

export function Ring(props: RingProps): ReactNode {
  return <Circle animated={false} borderWidth={0} {...props} />;
}
