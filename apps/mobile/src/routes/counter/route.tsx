import { clsx } from 'clsx';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/screen';
import { BAR_GROWTH, TextGrowth } from '@/components/text';
import { useCramped } from '@/hooks/use-cramped';
import { useDoorDuty } from '@/hooks/use-door-duty';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { usePressRefusals } from '@/hooks/use-press-refusals';
import { keepOfflineCopy } from '@/platform/offline-copy';
import { loadVenueScreens } from '@/platform/venue-screens';
import { HardwareScanner } from '@/routes/line/hardware-scanner';
import { CounterHeader } from './components/counter-header';
import { Face } from './components/face';
import { Notices } from './components/notices';
import { Pad } from './components/pad';
import { loadSheets, TaskSheet } from './components/task-sheet';
import { useCountAlerts } from './hooks/use-count-alerts';
import type { CounterTask } from './sheets';

export function CounterRoute(): ReactNode {
  const { width, height } = useWindowDimensions();
  const [task, setTask] = useState<CounterTask | null>(null);
  // A late answer to one sheet must not close the next.
  const close = (): void => setTask((open) => (open === task ? null : open));
  // A phone on its side has no room for the header above both the circle and a notice.
  const isHeaderOverPad = useCramped() && width > height;
  useKeepAwake();
  useCountAlerts();
  usePressRefusals();
  useDoorDuty();
  useEffect(() => {
    keepOfflineCopy();
    loadVenueScreens();
    // If this fails, the sheet that is opened tries again.
    loadSheets().catch(() => {});
  }, []);

  // The pad keeps its half whatever the other shows, so no notice moves a key from under a thumb.
  return (
    <Screen bare wide scroll={false} title="Counter">
      <TextGrowth value={BAR_GROWTH}>
        <View className={clsx('flex-1', width > height ? 'flex-row gap-4' : 'gap-3')}>
          <View className="grow-[11] basis-0 gap-2">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2">
              {!isHeaderOverPad && <CounterHeader />}
              <Face onTask={setTask} />
            </ScrollView>
            <Notices />
          </View>
          <View className="grow-[9] basis-0 gap-2">
            {isHeaderOverPad && <CounterHeader />}
            <Pad />
          </View>
        </View>
      </TextGrowth>
      {task && <TaskSheet task={task} onClose={close} />}
      <HardwareScanner />
    </Screen>
  );
}
