import type { Scan, Scanner } from '@vqc/stores/line/scanner';
import { palettes } from '@vqc/ui/palette';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Figure, Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { giveSignal } from '@/platform/scan-signal';
import { useOccupancy } from '../use-occupancy';
import { useTonightSince } from '../use-tonight-since';
import { verdictOf } from '../verdict';

/** A signal, the same in both themes: the light one's amber is too dark to tell from its red. */
const signal = palettes.dark;

/** Green clears itself, so that it cannot stand for a next guest whose QR would not read. */
const GREEN_MS = 8000;

/** A smaller window gets a smaller title, or no icon, so that the party's size stays in view. */
const ROOMY = { width: 380, height: 480 };

interface ResultProps {
  scanner: Scanner;
  scan: Scan;
}

export function Result({ scanner, scan }: ResultProps): ReactNode {
  const { question, ask, check, dismiss } = useStore(scanner);
  const { top, bottom } = useSafeAreaInsets();
  const { hue, icon, title, detail } = verdictOf(
    scan,
    useVenue(({ timeZone }) => timeZone),
    useTonightSince(),
  );
  const [error, answer] = scan.answer;
  const occupancy = useOccupancy(answer?.present);
  const { width, height } = useWindowDimensions();
  const isNarrow = width < ROOMY.width;
  const titleSize = isNarrow ? '3xl' : '4xl';
  const ink = { color: error ? signal.ink : signal['on-fill'] };
  const backgroundColor = error ? signal.raised : signal[hue];

  useEffect(() => {
    if (hue !== 'quiet') giveSignal(hue);
  }, [hue]);

  useEffect(() => {
    const timer = hue === 'admit' && !question ? setTimeout(dismiss, GREEN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hue, question, dismiss]);

  return (
    <View
      testID="verdict"
      className="flex-1"
      style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-2 p-4">
        <View role="alert" aria-live="assertive" className="grow items-center justify-center gap-3">
          {height >= ROOMY.height && (
            <View className="bg-card rounded-sheet p-4">
              <Icon name={icon} tone={hue} size={isNarrow ? 48 : 72} />
            </View>
          )}
          <Figure
            role="heading"
            aria-level={1}
            style={ink}
            size={hue === 'admit' ? '6xl' : titleSize}
            maxFontSizeMultiplier={1}
            className="w-full max-w-[360px] text-center"
          >
            {title}
          </Figure>
          {detail && (
            <Prose
              strong
              style={ink}
              size={answer?.number ? '2xl' : 'base'}
              maxFontSizeMultiplier={answer?.number ? 1 : undefined}
              className="max-w-full text-center"
            >
              {detail}
            </Prose>
          )}
        </View>
        {!error && (
          <Prose strong style={ink} size="lg" className="text-center">
            {occupancy.words}
          </Prose>
        )}
      </ScrollView>
      <View className="w-full max-w-[560px] gap-2 self-center px-4 pb-4">
        {error && (
          <Button
            label="Try again"
            variant="primary"
            onPress={() => check(scan.shown, scan.override)}
          />
        )}
        {hue === 'wait' && !answer?.reason && (
          <Button label="Admit early" onPress={() => check(scan.shown, 'early')} />
        )}
        {answer?.canAdmitAnyway && <Button label="Admit anyway" onPress={() => ask('anyway')} />}
        {hue === 'admit' && (answer?.partySize ?? 1) > 1 && (
          <Button label="Fewer came" onPress={() => ask('party')} />
        )}
        <Button large label="Next guest" icon="scan" onPress={dismiss} />
      </View>
    </View>
  );
}
