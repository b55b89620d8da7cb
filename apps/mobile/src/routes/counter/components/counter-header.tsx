import { joinRefusal } from '@vqc/rules';
import type { Connection } from '@vqc/stores/counter/venue-store';
import { formatCount } from '@vqc/ui/format';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Heading, Prose } from '@/components/text';
import { usePass } from '@/hooks/use-account';
import { useVenue, useVenueFields } from '@/hooks/use-venue';
import { useSync } from '../hooks/use-sync';

const syncWords: Record<Connection, string> = {
  live: 'Live',
  polling: 'Delayed',
  connecting: 'Syncing',
  offline: 'Not live',
};

export function CounterHeader(): ReactNode {
  const { name, waiting } = useVenueFields('name', 'waiting');
  const accepting = useVenue((venue) => joinRefusal(venue) === null);
  const turnsAway = useVenue((venue) => !venue.queueOpen && venue.present >= venue.maxCapacity);
  const pass = usePass();
  const sync = useSync();
  const isLive = sync === 'live';

  return (
    <View className="flex-row items-center gap-3">
      {!pass && (
        <IconButton icon="venue" label="Your venues" onPress={() => router.dismissTo('/venues')} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Heading plain level={1} size="xl" numberOfLines={1} className="flex-1">
            {name}
          </Heading>
          <View
            className={clsx('h-2 w-2 rounded-full', isLive ? 'bg-live' : 'border-quiet border')}
          />
          <Prose strong size="xs" tone={isLive ? 'live' : 'quiet'}>
            {syncWords[sync]}
          </Prose>
        </View>
        <View className="min-h-[26px] flex-row items-center gap-x-2">
          {pass && (
            <Prose strong size="xs" numberOfLines={1} className="shrink">
              {pass.name}
            </Prose>
          )}
          <Prose size="xs" tone="quiet" numberOfLines={1} className="shrink grow">
            {formatCount(waiting)} waiting
          </Prose>
          {accepting && <Badge label="Queue open" tone="admit" />}
          {turnsAway && <Badge label="Queue closed" tone="wait" />}
        </View>
      </View>
    </View>
  );
}
