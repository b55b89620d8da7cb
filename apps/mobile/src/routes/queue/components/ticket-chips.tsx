import type { LineTicket } from '@vqc/models';
import { formatCount, formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Figure, Prose } from '@/components/text';
import type { Tone } from '@/components/tone';
import { useOpenLine } from '../use-line';

/** "Call those who fit" can call thousands at once. The rest are found by number. */
const MOST_CHIPS = 50;

interface TicketChipsProps {
  tickets: LineTicket[];
  tone?: Tone;
}

export function TicketChips({ tickets, tone }: TicketChipsProps): ReactNode {
  const { openSheet } = useOpenLine();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {tickets.slice(0, MOST_CHIPS).map((ticket) => (
        <Pressable
          key={ticket.id}
          role="button"
          onPress={() => openSheet(ticket)}
          className="rounded-control border-edge bg-raised min-h-12 flex-row items-center gap-1 border px-3 active:opacity-70"
        >
          <Figure size="base" tone={tone}>
            {formatTicketNumber(ticket.number)}
          </Figure>
          {ticket.partySize > 1 && <Prose tone="quiet" size="xs">{`×${ticket.partySize}`}</Prose>}
        </Pressable>
      ))}
      {tickets.length > MOST_CHIPS && (
        <Prose tone="quiet">{`and ${formatCount(tickets.length - MOST_CHIPS)} more`}</Prose>
      )}
    </View>
  );
}
