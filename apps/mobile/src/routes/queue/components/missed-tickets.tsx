import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { useTonightSince } from '@/routes/scan/use-tonight-since';
import { useLine } from '../use-line';
import { TicketChips } from './ticket-chips';

/** Latecomers are a tap away from being called again. */
export function MissedTickets(): ReactNode {
  const since = useTonightSince();
  const lineEndedSeq = useVenue((venue) => venue.lineEndedSeq);
  const missed = useLine((line) => line.missed).filter(
    ({ seq, endedAt }) => seq > lineEndedSeq && Date.parse(endedAt ?? '') >= since,
  );
  if (missed.length === 0) return null;
  return (
    <View role="group" aria-label="Just missed" className="gap-2 px-1">
      <Label>Just missed</Label>
      <TicketChips tickets={missed} atFirst={6} tone="quiet" />
    </View>
  );
}
