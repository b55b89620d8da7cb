import type { LineTicket } from '@vqc/models';
import { formatCount, formatTicketNumber, formatTime } from '@vqc/ui/format';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Figure, Prose, TextGrowth } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useQueueScreen } from '../use-line';

/** Beyond this, a row no longer fits one line of a small phone. */
const ROW_GROWTH = 1.4;

interface WaitingRowProps {
  ticket: LineTicket;
  position: number;
  inNextGroup: boolean;
  isLate: boolean;
  timeZone: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Every row is as tall as the first, at any text size, so the list never has to measure them. */
export const WaitingRow = memo(function WaitingRow({
  ticket,
  position,
  inNextGroup,
  isLate,
  timeZone,
  onLayout,
}: WaitingRowProps): ReactNode {
  const { openSheet } = useQueueScreen();
  const number = formatTicketNumber(ticket.number);
  const joined = formatTime(ticket.joinedAt, timeZone);
  const isParty = ticket.partySize > 1;
  const party = isParty ? `, party of ${ticket.partySize}` : '';

  return (
    <View className="pb-1.5" onLayout={onLayout}>
      <Touchable
        testID={`place-${position}`}
        accessibilityHint={`Position ${position}, joined at ${joined}${party}`}
        onPress={() => openSheet(ticket)}
        className={clsx(
          'rounded-control bg-card min-h-12 flex-row items-center gap-3 border px-3 py-1',
          inNextGroup ? 'border-live' : 'border-edge',
        )}
      >
        <TextGrowth value={ROW_GROWTH}>
          <Prose
            size="xs"
            tone={inNextGroup ? 'live' : 'quiet'}
            className="min-w-6"
            numberOfLines={1}
          >
            {formatCount(position)}
          </Prose>
          <Figure size="lg" className="flex-1" numberOfLines={1}>
            {number}
            {isParty && <Prose tone="quiet" size="xs">{` ×${ticket.partySize}`}</Prose>}
          </Figure>
          <Prose tone={isLate ? 'wait' : 'quiet'} size="xs" numberOfLines={1}>
            {isLate ? 'Running late' : joined}
          </Prose>
        </TextGrowth>
      </Touchable>
    </View>
  );
});
