import { type ReactNode, useState } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { Heading } from '@/components/text';
import { useVenueFields } from '@/hooks/use-venue';
import { useCallable } from '../use-call';
import { useLine, useOpenLine, useQueueScreen } from '../use-line';
import { WaitingRow } from './waiting-row';

const USUAL_ROW_HEIGHT = 54;

/** A hidden tab reports a height of 0, which would throw the list's place away. */
function useHeight(usual: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(usual);
  return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)];
}

/** What follows the last row: the reason that there are no more, or none. */
function ListEnd(): ReactNode {
  const { store } = useOpenLine();
  const { openSheet } = useQueueScreen();
  const { loadMore } = store.getState();
  const error = useLine((line) => line.error);
  const loaded = useLine((line) => line.loaded);
  const complete = useLine((line) => line.heldThrough === Number.POSITIVE_INFINITY);
  const empty = useLine((line) => line.waiting.length === 0);

  if (error && !loaded) return <ErrorState error={error} onRetry={loadMore} />;
  if (error) {
    return (
      <Banner tone="stop" message={`The list is not up to date. ${error.message}`}>
        <Button label="Try again" onPress={loadMore} />
      </Banner>
    );
  }
  if (!complete) return <LoadingState label="Loading the line" />;
  if (!empty) return null;
  return (
    <EmptyState icon="queue" title="Nobody is waiting" message="Guests join with the venue's QR.">
      <Button label="Show the QR" icon="qr" onPress={() => openSheet('join')} />
    </EmptyState>
  );
}

interface WaitingListProps {
  /** Scrolls with the list, above it. */
  above?: ReactNode;
}

export function WaitingList({ above }: WaitingListProps): ReactNode {
  const { store } = useOpenLine();
  const { openSheet } = useQueueScreen();
  const waiting = useLine((line) => line.waiting);
  const { groupSize, timeZone } = useVenueFields('groupSize', 'timeZone');
  const callable = useCallable();
  const nextGroup = callable.slice(0, groupSize);
  const [headerHeight, measureHeader] = useHeight(0);
  const [rowHeight, measureRow] = useHeight(USUAL_ROW_HEIGHT);

  function readOn(): void {
    const { error, loadMore } = store.getState();
    if (!error) loadMore();
  }

  return (
    <FlatList
      role="region"
      aria-label="The line"
      data={waiting}
      // By place, not by ticket: a call then changes the rows' text, and mounts nothing.
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      onEndReached={readOn}
      onEndReachedThreshold={4}
      renderItem={({ item, index }) => (
        <WaitingRow
          ticket={item}
          position={index + 1}
          inNextGroup={nextGroup.includes(item)}
          isLate={item.lateUntil !== null && !callable.includes(item)}
          timeZone={timeZone}
          onLayout={index === 0 ? measureRow : undefined}
        />
      )}
      ListHeaderComponent={
        <View className="gap-1 pb-1" onLayout={measureHeader}>
          {above}
          <View className="flex-row flex-wrap items-center justify-between pl-1">
            <Heading>In line</Heading>
            <Button
              label="Paper ticket"
              icon="ticket"
              variant="plain"
              onPress={() => openSheet('paper')}
            />
          </View>
        </View>
      }
      ListFooterComponent={ListEnd}
    />
  );
}
