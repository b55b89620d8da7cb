import type { Scan, Scanner } from '@vqc/stores/scanner';
import { palettes } from '@vqc/ui/palette';
import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { LoadingState } from '@/components/states';
import { Copy, Figure } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { useOccupancy } from '../use-occupancy';
import { verdictOf } from '../verdict';

/** A signal, the same in both themes: the light one's amber is too dark to tell from its red. */
const signal = palettes.dark;

/** Green clears itself, so that it cannot stand for a next guest whose QR would not read. */
const GREEN_MS = 8000;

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
      <ScrollView contentContainerClassName="w-full max-w-[560px] grow gap-2 self-center p-4">
        <View
          role="alert"
          aria-live="assertive"
          className="grow items-center justify-center gap-4 py-4"
        >
          <View className="bg-card rounded-sheet p-4">
            <Icon name={icon} tone={hue} size={72} />
          </View>
          <Figure
            role="heading"
            aria-level={1}
            style={ink}
            size={hue === 'admit' ? '6xl' : '4xl'}
            maxFontSizeMultiplier={1.3}
            className={clsx(
              'max-w-full text-center',
              hue === 'admit' ? 'web:text-[min(3.75rem,20vw)]' : 'web:text-[min(2.25rem,12vw)]',
            )}
          >
            {title}
          </Figure>
          {detail && (
            <Copy
              strong
              style={ink}
              size={answer?.number ? '2xl' : 'base'}
              className="max-w-full text-center"
            >
              {detail}
            </Copy>
          )}
        </View>
        {!error && (
          <Copy strong style={ink} size="lg" className="pb-2 text-center">
            {occupancy.words}
          </Copy>
        )}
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
      </ScrollView>
    </View>
  );
}

interface ScanResultScreenProps extends ResultProps {
  /** A sheet over the result. iOS shows one only from inside the modal that is on top. */
  children: ReactNode;
}

/** Covers the viewfinder, which goes on reading: the next guest's QR replaces the result. */
export function ScanResultScreen({ children, ...props }: ScanResultScreenProps): ReactNode {
  const { scan, dismiss } = useStore(props.scanner);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Scan result"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismiss}
    >
      {scan && <Result {...props} scan={scan} />}
      {!scan && (
        <View className="bg-ground flex-1">
          <LoadingState label="Checking the ticket" />
        </View>
      )}
      {children}
    </Modal>
  );
}
