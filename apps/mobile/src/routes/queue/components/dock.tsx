import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { BAR_GROWTH, Prose, TextGrowth } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useOpenVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { CallButton } from './call-button';

interface DockProps {
  warns: boolean;
  children: ReactNode;
}

/** The door's main actions, under the thumb. Whatever comes and goes sits above them. */
export function Dock({ warns, children }: DockProps): ReactNode {
  const { id } = useOpenVenue();
  return (
    <TextGrowth value={BAR_GROWTH}>
      {children}
      <View className="flex-row gap-2">
        <Touchable
          onPress={() => router.push(venuePath(id, 'scan'))}
          className="rounded-control border-live bg-live-soft min-w-18 items-center justify-center gap-0.5 border px-3"
        >
          <Icon name="scan" tone="live" size={24} />
          <Prose strong tone="live">
            Scan
          </Prose>
        </Touchable>
        <CallButton warns={warns} />
      </View>
    </TextGrowth>
  );
}
