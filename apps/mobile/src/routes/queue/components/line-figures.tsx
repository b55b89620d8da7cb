import { roomLeft } from '@vqc/rules';
import { formatCount, formatTime } from '@vqc/ui/format';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { DISPLAY_GROWTH, Figure, Label, Prose } from '@/components/text';
import type { Tone } from '@/components/tone';
import { useVenue, useVenueFields } from '@/hooks/use-venue';
import { QueueStatusContext } from '../use-queue-status';

interface LineFigureProps {
  label: string;
  value: number;
  tone?: Tone;
}

function LineFigure({ label, value, tone }: LineFigureProps): ReactNode {
  const shown = formatCount(value).replace('-', '−');
  return (
    <View accessible role="group" aria-label={`${label} ${shown}`} className="grow items-center">
      <Label maxFontSizeMultiplier={DISPLAY_GROWTH}>{label}</Label>
      <Figure tone={tone}>{shown}</Figure>
    </View>
  );
}

function Forecast(): ReactNode {
  const timeZone = useVenue((venue) => venue.timeZone);
  const { turnAt, waiting } = use(QueueStatusContext) ?? {};
  if (!turnAt || !waiting) return null;
  return (
    <Prose tone="live" size="xs" maxFontSizeMultiplier={DISPLAY_GROWTH} className="text-center">
      {`A newcomer's turn: around ${formatTime(turnAt, timeZone)}`}
    </Prose>
  );
}

export function LineFigures(): ReactNode {
  const venue = useVenueFields('waiting', 'calledPeople', 'present', 'maxCapacity', 'callAhead');
  const { waiting, calledPeople, present, maxCapacity } = venue;
  const room = roomLeft(maxCapacity, present, calledPeople);
  // Calling ahead is meant to call more people than there is room for.
  const isShort = venue.callAhead ? present > maxCapacity : room < 0;
  // No-break spaces keep each figure beside its word.
  const sum = [
    `${formatCount(maxCapacity)}\u00a0capacity`,
    `${formatCount(present)}\u00a0inside`,
    `${formatCount(calledPeople)}\u00a0called`,
  ].join(' −\u00a0');

  return (
    <View className="rounded-card border-edge bg-card gap-1.5 border px-2 py-3">
      <View className="flex-row flex-wrap gap-2">
        <LineFigure label="Waiting" value={waiting} />
        <LineFigure label="Called" value={calledPeople} />
        <LineFigure label="Room" value={room} tone={isShort ? 'stop' : 'live'} />
      </View>
      <Prose tone="quiet" size="xs" maxFontSizeMultiplier={DISPLAY_GROWTH} className="text-center">
        {sum}
      </Prose>
      <Forecast />
    </View>
  );
}
