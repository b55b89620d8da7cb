import type { Venue } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import { roleNames } from '@vqc/ui/roles';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Copy, Figure, Heading, Label } from '@/components/text';
import { venuePath } from '@/lib/paths';
import { venueList } from '@/lib/stores';

interface VenueCardProps {
  venue: Venue;
}

export function VenueCard({ venue }: VenueCardProps): ReactNode {
  const { id, present, maxCapacity } = venue;
  const [connected, setConnected] = useState<boolean | null>(null);
  useFocusEffect(
    useCallback(() => {
      setConnected(null);
      return venueList.watch(id, setConnected);
    }, [id]),
  );

  const over = present > maxCapacity;
  const liveTone = over ? 'stop' : 'live';
  return (
    <Pressable
      role="button"
      onPress={() => router.push(venuePath(id, 'counter'))}
      className="rounded-card border-edge bg-card gap-3 border p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Label>{roleNames[venue.role]}</Label>
          <Heading>{venue.name}</Heading>
        </View>
        <Icon name="forward" tone="live" />
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <View>
          <Figure size="4xl" tone={connected ? liveTone : 'quiet'}>
            {formatCount(present)}
          </Figure>
          <Copy size="xs" tone="quiet">
            inside, of {formatCount(maxCapacity)}
          </Copy>
        </View>
        <View>
          <Figure size="4xl" tone={connected ? 'ink' : 'quiet'}>
            {formatCount(venue.waiting)}
          </Figure>
          <Copy size="xs" tone="quiet">
            in line
          </Copy>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {connected === null && <Badge label="Connecting" />}
        {connected === true && <Badge label="Live" tone="live" />}
        {connected === false && <Badge label="Not live: last known" icon="offline" />}
        {present === maxCapacity && <Badge label="Full" tone="wait" icon="warning" />}
        {over && (
          <Badge
            label={`Over by ${formatCount(present - maxCapacity)}`}
            tone="stop"
            icon="warning"
          />
        )}
      </View>
    </Pressable>
  );
}
