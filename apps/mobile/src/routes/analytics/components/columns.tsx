import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Panes } from '@/components/panes';
import { useTwoPanes } from '@/hooks/use-two-panes';

const shortestHeight = 600;

/** With room enough, each pane scrolls by itself: a row far down then opens its session in view. */
export function usePanesScroll(): boolean {
  const { height } = useWindowDimensions();
  return useTwoPanes() && height >= shortestHeight;
}

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

export function Columns({ first, second }: ColumnsProps): ReactNode {
  if (!usePanesScroll()) return <Panes first={first} second={second} />;
  return (
    <View className="flex-1 flex-row gap-4">
      {Object.entries({ first, second }).map(([side, pane]) => (
        <View key={side} className="flex-1">
          <ScrollView tabIndex={0} contentContainerClassName="grow gap-4">
            {pane}
          </ScrollView>
        </View>
      ))}
    </View>
  );
}
