import { formatDelta } from '@vqc/ui/counter-words';
import { clsx } from 'clsx';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Prose } from '@/components/text';
import { useOpenVenue } from '@/hooks/use-venue';
import { device } from '@/lib/stores';
import { onCountKey } from '@/platform/count-keys';
import { TouchLayer, useTapProps } from '@/platform/taps';

/** The + and − keys that this device shows, filling whatever room they are given. */
export function Pad(): ReactNode {
  const { presses } = useOpenVenue();
  const { showPlus, showMinus, orientation, step } = useStore(device);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [held, setHeld] = useState<number | null>(null);

  const isRow = orientation === 'horizontal';
  const deltas = (isRow ? [-step, step] : [step, -step]).filter((delta) =>
    delta > 0 ? showPlus : showMinus,
  );
  const keyWidth = area.width / (isRow ? deltas.length : 1);
  const keyHeight = area.height / (isRow ? 1 : deltas.length);
  const fontSize = Math.max(24, Math.min(128, keyWidth * 0.36, keyHeight * 0.42));

  useFocusEffect(
    useCallback(
      () =>
        onCountKey((direction) => {
          if (direction > 0 ? showPlus : showMinus) presses.press(direction * step);
        }),
      [presses, showPlus, showMinus, step],
    ),
  );

  function onTouch(x: number, y: number): void {
    // Android also reports a second finger that lands outside the pad.
    if (x < 0 || y < 0 || x > area.width || y > area.height) return;
    const delta = deltas[Math.floor(isRow ? x / keyWidth : y / keyHeight)];
    if (!delta) return;
    presses.press(delta);
    setHeld(delta);
  }

  return (
    <View
      testID="pad"
      className={clsx('web:touch-none flex-1 gap-3', isRow && 'flex-row')}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {deltas.map((delta) => (
        <Key key={delta} delta={delta} fontSize={fontSize} held={held === delta} />
      ))}
      <TouchLayer onTouch={onTouch} onRelease={() => setHeld(null)} />
    </View>
  );
}

interface KeyProps {
  delta: number;
  fontSize: number;
  held: boolean;
}

function Key({ delta, fontSize, held }: KeyProps): ReactNode {
  const { presses } = useOpenVenue();
  const tapProps = useTapProps(() => presses.press(delta));
  const isIn = delta > 0;
  const tone = isIn ? 'on-fill' : 'ink';
  const way = isIn ? 'in' : 'out';
  return (
    <Pressable
      role="button"
      aria-label={`${formatDelta(delta)} ${way}`}
      className={clsx(
        'rounded-sheet flex-1 items-center justify-center border active:opacity-70',
        isIn ? 'border-action bg-action' : 'border-outline bg-raised',
        held && 'opacity-70',
      )}
      {...tapProps}
    >
      <Prose
        strong
        size="none"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {formatDelta(delta)}
      </Prose>
      <Prose
        strong
        size="none"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, fontSize * 0.22) }}
        className="tracking-widest uppercase"
      >
        {way}
      </Prose>
    </Pressable>
  );
}
