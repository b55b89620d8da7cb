import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on the space bar, and not switches, radios or tabs. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
