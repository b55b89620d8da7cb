import type { Scan, Scanner } from '@vqc/stores/line/scanner';
import { palettes } from '@vqc/ui/palette';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Overlay } from '@/components/overlay';
import { LoadingState } from '@/components/states';
import { BAR_GROWTH, Figure, Prose, TextGrowth } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { useOccupancy } from '../use-occupancy';
import { verdictOf } from '../verdict';

/** A signal, the same in both themes: the light one's amber is too dark to tell from its red. */
const signal = palettes.dark;

/** Green clears itself, so that it cannot stand for a next guest whose QR would not read. */
const GREEN_MS = 8000;

/** A smaller window gets a smaller title, or no icon, so that the party's size stays in view. */
const ROOMY = { width: 380, height: 480 };

interface ResultProps {
  scanner: Scanner;
  /** Keeps a green result up. */
  held: boolean;
  onCorrect: () => void;
}

function Result({ scanner, scan, held, onCorrect }: ResultProps & { scan: Scan }): ReactNode {
  const { check, dismiss } = scanner.getState();
  const { top, bottom } = useSafeAreaInsets();
  const { hue, icon, title, detail } = verdictOf(
    scan,
    useVenue(({ timeZone }) => timeZone),
  );
  const [error, answer] = scan.answer;
  const occupancy = useOccupancy(answer?.present);
  const { width, height } = useWindowDimensions();
  const isNarrow = width < ROOMY.width;
  const titleSize = isNarrow ? '3xl' : '4xl';
  const ink = { color: error ? signal.ink : signal['on-fill'] };
  const backgroundColor = error ? signal.raised : signal[hue];

  useEffect(() => {
    const timer = hue === 'admit' && !held ? setTimeout(dismiss, GREEN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hue, held, dismiss]);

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
            onPress={() => check(scan.shown, scan.early)}
          />
        )}
        {hue === 'wait' && <Button label="Admit early" onPress={() => check(scan.shown, true)} />}
        {hue === 'admit' && (answer?.partySize ?? 1) > 1 && (
          <Button label="Fewer came" onPress={onCorrect} />
        )}
        <Button large label="Next guest" icon="scan" onPress={dismiss} />
      </View>
    </View>
  );
}

interface ScanResultScreenProps extends ResultProps {
  /** A sheet over the result. */
  children: ReactNode;
}

/** Covers the viewfinder, which goes on reading: the next guest's QR replaces the result. */
export function ScanResultScreen({ children, ...props }: ScanResultScreenProps): ReactNode {
  const { scan, dismiss } = useStore(props.scanner);
  return (
    <Overlay label="Scan result" onClose={dismiss}>
      <TextGrowth value={BAR_GROWTH}>{scan && <Result {...props} scan={scan} />}</TextGrowth>
      {!scan && (
        <View className="bg-ground flex-1">
          <LoadingState label="Checking the ticket" />
        </View>
      )}
      {children}
    </Overlay>
  );
}
