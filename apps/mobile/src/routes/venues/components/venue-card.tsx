import type { Venue } from '@vqc/models';
import { fullness } from '@vqc/rules';
import { formatRoom } from '@vqc/ui/counter-words';
import { formatCount } from '@vqc/ui/format';
import { roleNames } from '@vqc/ui/roles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Figure, Heading, Label, Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { venuePath } from '@/lib/paths';
import { useLiveVenue } from '../use-live-venue';

interface VenueCardProps {
  listed: Venue;
}

export function VenueCard({ listed }: VenueCardProps): ReactNode {
  const { venue, connected } = useLiveVenue(listed);
  const { id, present, maxCapacity } = venue;
  const room = fullness(present, maxCapacity);
  const liveTone = room === 'over' ? 'stop' : 'live';
  return (
    <Touchable
      onPress={() => router.push(venuePath(id, 'counter'))}
      className="rounded-card border-edge bg-card gap-3 border p-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Label>{roleNames[listed.role]}</Label>
          <Heading plain>{venue.name}</Heading>
        </View>
        <Icon name="forward" tone="live" />
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <View>
          <Figure size="4xl" tone={connected ? liveTone : 'quiet'}>
            {formatCount(present)}
          </Figure>
          <Prose size="xs" tone="quiet">
            inside, of {formatCount(maxCapacity)}
          </Prose>
        </View>
        <View>
          <Figure size="4xl" tone={connected ? 'ink' : 'quiet'}>
            {formatCount(venue.waiting)}
          </Figure>
          <Prose size="xs" tone="quiet">
            in line
          </Prose>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {connected === null && <Badge label="Connecting" />}
        {connected === true && <Badge label="Live" tone="live" />}
        {connected === false && <Badge label="Not live: last known" icon="offline" />}
        {room !== 'free' && (
          <Badge
            label={formatRoom(present, maxCapacity)}
            tone={room === 'over' ? 'stop' : 'wait'}
            icon="warning"
          />
        )}
      </View>
    </Touchable>
  );
}
