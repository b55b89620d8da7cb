import { clsx } from 'clsx';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/screen';
import { BAR_GROWTH, TextGrowth } from '@/components/text';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { keepOfflineCopy } from '@/platform/offline-copy';
import { loadVenueScreens } from '@/platform/venue-screens';
import { CounterHeader } from './components/counter-header';
import { DoorsSheet } from './components/doors-sheet';
import { type CounterTask, Face } from './components/face';
import { Notices } from './components/notices';
import { Pad } from './components/pad';
import { RecountSheet } from './components/recount-sheet';
import { ResetSheet } from './components/reset-sheet';
import { useCountAlerts } from './hooks/use-count-alerts';

export function CounterRoute(): ReactNode {
  const { width, height } = useWindowDimensions();
  const [task, setTask] = useState<CounterTask | null>(null);
  const close = (): void => setTask(null);
  useKeepAwake();
  useCountAlerts();
  useEffect(() => {
    keepOfflineCopy();
    loadVenueScreens();
  }, []);

  // The pad keeps its half whatever the other shows, so no notice moves a key from under a thumb.
  return (
    <Screen bare wide scroll={false} title="Counter">
      <View className={clsx('flex-1', width > height ? 'flex-row gap-4' : 'gap-3')}>
        <ScrollView className="grow-[11] basis-0" contentContainerClassName="grow gap-2">
          <TextGrowth value={BAR_GROWTH}>
            <CounterHeader />
            <Face onTask={setTask} />
            <Notices />
          </TextGrowth>
        </ScrollView>
        <View className="grow-[9] basis-0">
          <Pad />
        </View>
      </View>
      {task === 'doors' && <DoorsSheet onClose={close} />}
      {task === 'recount' && <RecountSheet onClose={close} />}
      {task === 'reset' && <ResetSheet onClose={close} />}
    </Screen>
  );
}
