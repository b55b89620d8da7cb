import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Prose } from '@/components/text';

export interface Room {
  width: number;
  /** One character of small text, at the reader's text size. Every character is this wide. */
  letterWidth: number;
  lineHeight: number;
}

const usualLetter = { letterWidth: 7.2, lineHeight: 16 };
const narrowestCard = 254;
const probe = '0000000000';

interface MeasuredProps {
  children: (room: Room) => ReactNode;
}

/** Tells a drawing or a table how much room it has. A hidden screen measures 0, which is ignored. */
export function Measured({ children }: MeasuredProps): ReactNode {
  const [width, setWidth] = useState(narrowestCard);
  const [letter, setLetter] = useState(usualLetter);
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <View aria-hidden className="pointer-events-none absolute opacity-0">
        <Prose
          size="xs"
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 &&
            setLetter({ letterWidth: layout.width / probe.length, lineHeight: layout.height })
          }
        >
          {probe}
        </Prose>
      </View>
      {children({ width, ...letter })}
    </View>
  );
}
