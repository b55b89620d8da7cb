import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** A clock's reading, taken again at this interval while the screen is the one showing. */
export function useNow(clock: () => number, everyMs = 1000): number {
  const [now, setNow] = useState(clock);
  useFocusEffect(
    useCallback(() => {
      setNow(clock());
      const timer = setInterval(() => setNow(clock()), everyMs);
      return () => clearInterval(timer);
    }, [clock, everyMs]),
  );
  return now;
}
