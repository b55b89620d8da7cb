import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Panes } from '@/components/panes';
import { useTwoPanes } from '@/hooks/use-two-panes';

const shortestHeight = 600;

/** With room enough, each pane scrolls by itself: a row far down then opens its session in view. */
export function useRoomForPanes(): boolean {
  const { width, height } = useWindowDimensions();
  // A keyboard changes only the height, and a new layout would forget the chosen session.
  const [judged, setJudged] = useState({ width, height });
  if (judged.width !== width) setJudged({ width, height });
  return useTwoPanes() && judged.height >= shortestHeight;
}

export const PanesScroll = createContext(false);

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

export function Columns({ first, second }: ColumnsProps): ReactNode {
  if (!use(PanesScroll)) return <Panes first={first} second={second} />;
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
