import { formatCountdown } from '@vqc/ui/format';
import type { Standing } from '@vqc/ui/guest-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Heading, Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { useWords } from '@/lib/guest-words';
import { Ring } from '@/platform/ring';

const RING_SIZE = 112;
const QUARTER_OPAQUE = '40';

interface CallProps {
  standing: Standing;
  leftMs: number;
  share: number;
}

/** The head of the green screen. */
export function Call({ standing, leftMs, share }: CallProps): ReactNode {
  const words = useWords();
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
      <View role="timer" aria-label={words.timeLeft()} className="items-center justify-center">
        <Ring
          progress={share}
          size={RING_SIZE}
          thickness={8}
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
