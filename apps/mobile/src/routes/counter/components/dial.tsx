import { type Fullness, fullness } from '@vqc/rules';
import { formatRoom } from '@vqc/ui/counter-words';
import { formatCount, formatQuantity } from '@vqc/ui/format';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { CHARACTER_WIDTH, Prose } from '@/components/text';
import type { Tone } from '@/components/tone';
import { useColors } from '@/hooks/use-colors';
import { usePresses, useVenue } from '@/hooks/use-venue';
import { Path, Svg } from '@/platform/svg';
import { useIsCurrent } from '../hooks/use-sync';

const looks: Record<Fullness | 'stale', { disc: string; hue: Tone; ink: Tone; quiet: Tone }> = {
  free: { disc: 'border-edge bg-card', hue: 'live', ink: 'ink', quiet: 'quiet' },
  stale: { disc: 'border-edge bg-card', hue: 'quiet', ink: 'ink', quiet: 'quiet' },
  full: { disc: 'border-wait bg-wait-soft', hue: 'wait', ink: 'ink', quiet: 'quiet' },
  over: { disc: 'border-stop bg-stop', hue: 'on-fill', ink: 'on-fill', quiet: 'on-fill' },
};

const TICKS = 60;

/** The ring's marks, clockwise from the top of a 100 by 100 box. */
function ticksFrom(innerRadius: number): string[] {
  return Array.from({ length: TICKS }, (_, index) => {
    const angle = ((index + 0.5) / TICKS) * 2 * Math.PI;
    const point = (radius: number): string =>
      `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
    return `M${point(innerRadius)}L${point(47.5)}`;
  });
}

/** Text stops shrinking before the circle does, so a small one has a thinner ring. */
const SMALL_SIZE = 160;
const rings = { small: ticksFrom(45), large: ticksFrom(42.5) };

/** The first person lights a mark, and only the last one closes the ring. */
function litTicks(present: number, maxCapacity: number): number {
  if (present >= maxCapacity) return TICKS;
  return Math.min(TICKS - 1, Math.ceil((present / maxCapacity) * TICKS));
}

interface DialProps {
  size: number;
}

/** Its text is sized by the circle, which is already as large as the screen allows. */
export function Dial({ size }: DialProps): ReactNode {
  const present = usePresses((state) => state.present);
  const entries = usePresses((state) => state.entries);
  const maxCapacity = useVenue((venue) => venue.maxCapacity);
  const called = useVenue((venue) => venue.calledPeople);
  const isCurrent = useIsCurrent();
  const colors = useColors();

  const state = fullness(present, maxCapacity);
  const look = looks[state === 'free' && !isCurrent ? 'stale' : state];
  const isSmall = size < SMALL_SIZE;
  const ticks = isSmall ? rings.small : rings.large;
  const lit = litTicks(present, maxCapacity);
  const figure = formatCount(present);
  const figureSize = Math.min(
    size * (called > 0 ? 0.27 : 0.32),
    (size * 0.7) / (figure.length * CHARACTER_WIDTH),
  );
  const onTheirWay = `${formatCount(called)} on their way`;
  const roomSize = Math.max(11, size * 0.075);
  const noteSize = Math.max(10, size * 0.048);

  return (
    <View
      accessible
      role="status"
      testID="count-circle"
      style={{ width: size, height: size }}
      className={clsx('items-center justify-center rounded-full border select-none', look.disc)}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" strokeWidth={2.6}>
          <Path d={ticks.slice(lit).join('')} stroke={colors.edge} />
          <Path d={ticks.slice(0, lit).join('')} stroke={colors[look.hue]} />
        </Svg>
      </View>
      <Line size={noteSize} tone={look.quiet}>
        {isCurrent ? 'INSIDE' : 'ESTIMATE'}
      </Line>
      <Line strong size={figureSize} spacing={1.08} tone={look.ink} testID="count">
        {figure}
      </Line>
      <View className="flex-row items-center gap-1">
        {state !== 'free' && (
          <Icon name={state === 'full' ? 'lock' : 'warning'} tone={look.hue} size={roomSize} />
        )}
        <Line strong size={roomSize} tone={look.hue}>
          {formatRoom(present, maxCapacity)}
        </Line>
      </View>
      {called > 0 && (
        <Line strong size={noteSize} tone={state === 'free' ? 'wait' : look.ink}>
          {onTheirWay}
        </Line>
      )}
      <Line size={noteSize} spacing={isSmall ? 1.2 : 1.8} tone={look.quiet} testID="entries">
        {formatQuantity(entries, 'entry', 'entries')}
      </Line>
    </View>
  );
}

interface LineProps {
  size: number;
  spacing?: number;
  tone: Tone;
  strong?: boolean;
  testID?: string;
  children: string;
}

function Line({ size, spacing = 1.3, ...props }: LineProps): ReactNode {
  const style = { fontSize: size, lineHeight: size * spacing };
  return <Prose size="none" allowFontScaling={false} style={style} {...props} />;
}
