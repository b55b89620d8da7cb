import { formatCountdown } from '@vqc/ui/format';
import { guestWords, type Standing } from '@vqc/ui/ticket-wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { Figure, Heading, Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';

const RING_SIZE = 112;
const QUARTER_OPAQUE = '40';

interface CallProps {
  standing: Standing;
  leftMs: number;
  share: number;
}

/** The head of the green screen. */
export function Call({ standing, leftMs, share }: CallProps): ReactNode {
  const color = useColors()['on-fill'];
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-center gap-3">
      <View
        role="alert"
        aria-live="assertive"
        className="web:min-w-[8rem] shrink grow basis-32 gap-2"
      >
        <Heading size="3xl" tone="on-fill">
          {standing.title}
        </Heading>
        <Prose strong tone="on-fill">
          {standing.advice}
        </Prose>
      </View>
      <View role="timer" aria-label={guestWords.timeLeft} className="items-center justify-center">
        <Circle
          animated={false}
          progress={share}
          size={RING_SIZE}
          thickness={8}
          borderWidth={0}
          color={color}
          unfilledColor={color + QUARTER_OPAQUE}
        />
        <Figure
          size="none"
          tone="on-fill"
          allowFontScaling={false}
          className="absolute text-[26px]"
        >
          {formatCountdown(leftMs)}
        </Figure>
      </View>
    </View>
  );
}
