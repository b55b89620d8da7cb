import type { LineTicket } from '@vqc/models';
import { formatCount, formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Figure, Prose } from '@/components/text';
import type { Tone } from '@/components/tone';
import { Touchable } from '@/components/touchable';
import { useQueueScreen } from '../use-line';

const MORE_AT_A_TIME = 50;

interface TicketChipsProps {
  tickets: LineTicket[];
  /** How many show until more are asked for. */
  atFirst: number;
  tone?: Tone;
}

export function TicketChips({ tickets, atFirst, tone }: TicketChipsProps): ReactNode {
  const { openSheet } = useQueueScreen();
  const [shown, setShown] = useState(atFirst);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {tickets.slice(0, shown).map((ticket) => (
        <Touchable
          key={ticket.id}
          onPress={() => openSheet(ticket)}
          className="rounded-control border-edge bg-raised min-h-12 flex-row items-center gap-1 border px-3"
        >
          <Figure size="base" tone={tone}>
            {formatTicketNumber(ticket.number)}
          </Figure>
          {ticket.partySize > 1 && <Prose tone="quiet" size="xs">{`×${ticket.partySize}`}</Prose>}
        </Touchable>
      ))}
      {tickets.length > shown && (
        <Button
          label={`${formatCount(tickets.length - shown)} more`}
          variant="plain"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
      {Math.min(shown, tickets.length) > atFirst && (
        <Button label="Fewer" variant="plain" onPress={() => setShown(atFirst)} />
      )}
    </View>
  );
}
