import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTwoPanes } from '@/hooks/use-two-panes';

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet, and one above the other on a phone. Use it in a `wide` screen. */
export function Panes({ first, second }: PanesProps): ReactNode {
  const twoPanes = useTwoPanes();
  const pane = clsx('gap-4', twoPanes && 'flex-1');
  return (
    <View className={clsx('gap-4', twoPanes && 'flex-row items-start')}>
      <View className={pane}>{first}</View>
      <View className={pane}>{second}</View>
    </View>
  );
}
