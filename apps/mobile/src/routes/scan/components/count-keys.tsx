import { formatDelta } from '@vqc/ui/counter-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { usePressRefusals } from '@/hooks/use-press-refusals';
import { useOpenVenue } from '@/hooks/use-venue';
import { device } from '@/lib/stores';
import { useOccupancy } from '../use-occupancy';

/** The count between this device's − and +, for those who come and go with no ticket. */
export function CountKeys(): ReactNode {
  const { presses } = useOpenVenue();
  const { showPlus, showMinus, step } = useStore(device);
  const { words, over } = useOccupancy();
  usePressRefusals();

  const key = (delta: number, way: string): ReactNode => (
    <Button
      large
      repeats
      label={formatDelta(delta)}
      accessibilityLabel={`${formatDelta(delta)} ${way}`}
      className="min-w-18"
      onPress={() => presses.press(delta)}
    />
  );
  return (
    <View className="flex-row items-center gap-2">
      {showMinus && key(-step, 'out')}
      <View aria-live="polite" className="flex-1 items-center">
        <Badge label={words} tone={over ? 'stop' : 'live'} icon={over ? 'warning' : 'door'} />
      </View>
      {showPlus && key(step, 'in')}
    </View>
  );
}
