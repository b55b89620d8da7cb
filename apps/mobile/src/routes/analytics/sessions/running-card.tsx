import { formatCount } from '@vqc/ui/format';
import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Label, Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useConnection, useVenue } from '@/hooks/use-venue';
import { formatMoment } from '../wording';

interface RunningCardProps {
  chosen: boolean;
  onOpen: () => void;
}

export function RunningCard({ chosen, onOpen }: RunningCardProps): ReactNode {
  const showing = useIsFocused();
  const offline = useConnection() === 'offline';
  const since = useVenue((venue) => formatMoment(venue.sessionStartedAt, venue.timeZone));
  // Behind another tab the figures are not read, so that a press draws only the Counter.
  const [present, entries, exits] = useVenue((venue) =>
    showing ? [venue.present, venue.sessionEntries, venue.sessionExits].map(formatCount) : [],
  );
  const figures = [
    [present, 'inside'],
    [entries, 'in'],
    [exits, 'out'],
  ];
  return (
    <Touchable
      onPress={onOpen}
      className={clsx(
        'rounded-card flex-row items-center gap-3 border px-4 py-3',
        chosen ? 'border-live bg-live-soft' : 'border-edge bg-card',
      )}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <View className={clsx('h-2 w-2 rounded-full', offline ? 'bg-quiet' : 'bg-live')} />
          <Label tone={offline ? 'quiet' : 'live'} className="shrink">
            {offline ? 'Running session, offline' : 'Running session'}
          </Label>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          {figures.map(([value, unit]) => (
            <Prose key={unit} size="xs" tone="quiet">
              <Prose strong size="lg">
                {value}
              </Prose>
              {` ${unit}`}
            </Prose>
          ))}
        </View>
        <Prose size="xs" tone="quiet">{`Since ${since}`}</Prose>
      </View>
      <Icon name="forward" tone="live" size={16} />
    </Touchable>
  );
}
