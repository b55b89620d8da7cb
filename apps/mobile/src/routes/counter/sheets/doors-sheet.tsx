import type { PacedDoor } from '@vqc/models';
import { DOOR_PACE_WINDOW_MS, MINUTE_MS } from '@vqc/models/limits';
import { formatDoor } from '@vqc/ui/counter-words';
import { formatAgo, formatCount } from '@vqc/ui/format';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { silenceOf } from '@/hooks/use-silent-doors';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { DoorNameField } from '@/routes/venue/door-name-field';
import { useCorrection } from '../hooks/use-correction';
import { useIsCurrent } from '../hooks/use-sync';
import { Figures } from './figures';

const PACE_EVERY_MS = 10_000;

interface DoorsSheetProps {
  onClose: () => void;
}

export function DoorsSheet({ onClose }: DoorsSheetProps): ReactNode {
  const { id, deviceId, venue } = useOpenVenue();
  const doors = useVenue((current) => current.doors);
  const heardAt = useStore(venue, (state) => state.heardAt);
  const isCurrent = useIsCurrent();
  const { data: paced } = useFocusLoad(
    useCallback(() => api.listDoors({ id }), [id]),
    PACE_EVERY_MS,
  );
  const signOff = useCorrection(
    'The sign-off',
    () => api.changeDoor({ id, deviceId }, { signOff: true }),
    (door) => {
      venue.takeDoor(door);
      onClose();
      showToast('Signed off. A press signs this door on again.', 'success');
    },
  );

  // A device that only watches is not a door.
  const listed = doors
    .filter((door) => door.counting || door.name || door.entries + door.exits > 0)
    .sort((a, b) => formatDoor(a).localeCompare(formatDoor(b)));

  return (
    <Sheet title="Doors" onClose={onClose}>
      {!isCurrent && <Banner icon="offline" message="No connection: these figures may be old" />}
      {listed.length === 0 && <Prose tone="quiet">A door appears here with its first press.</Prose>}
      {listed.map((door) => (
        <DoorCard
          key={door.deviceId}
          door={{ ...paced?.doors.find((one) => one.deviceId === door.deviceId), ...door }}
          isOwn={door.deviceId === deviceId}
          now={heardAt}
        />
      ))}
      <Divider />
      <DoorNameField />
      <Refusal error={signOff.error} />
      {doors.some((door) => door.deviceId === deviceId && door.counting) && (
        <Button label="Sign off this door" icon="leave" busy={signOff.busy} onPress={signOff.run} />
      )}
    </Sheet>
  );
}

/** People a minute, with a decimal while they are few. */
function formatPace(recentPeople: number): string {
  const perMinute = (recentPeople * MINUTE_MS) / DOOR_PACE_WINDOW_MS;
  return formatCount(Number(perMinute.toFixed(perMinute < 10 ? 1 : 0)));
}

interface DoorCardProps {
  door: Omit<PacedDoor, 'recentPeople'> & Partial<PacedDoor>;
  isOwn: boolean;
  now: number;
}

function DoorCard({ door, isOwn, now }: DoorCardProps): ReactNode {
  const isSilent = !isOwn && silenceOf(door, now) !== null;
  return (
    <Card role="group" aria-label={formatDoor(door)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Prose strong size="base">
            {formatDoor(door)}
          </Prose>
          <Prose size="xs" tone="quiet">
            {isOwn ? 'This device' : `Last contact ${formatAgo(door.lastContactAt, now)}`}
          </Prose>
        </View>
        {isSilent && <Badge label="Silent" tone="wait" icon="warning" />}
        {!isSilent && door.counting && <Badge label="Counting" tone="live" />}
        {!door.counting && <Badge label={door.sensor ? 'Sensor' : 'Off'} />}
      </View>
      <Figures
        of={{
          In: formatCount(door.entries),
          Out: formatCount(door.exits),
          'Per min': door.recentPeople === undefined ? '–' : formatPace(door.recentPeople),
        }}
      />
    </Card>
  );
}
