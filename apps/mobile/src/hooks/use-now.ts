import { followClock } from '@vqc/ui/clock';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** A clock's reading, renewed at each step while the screen is the one showing. */
export function useNow(clock: () => number, stepMs?: number): number {
  const [now, setNow] = useState(clock);
  useFocusEffect(useCallback(() => followClock(clock, setNow, stepMs), [clock, stepMs]));
  return now;
}
