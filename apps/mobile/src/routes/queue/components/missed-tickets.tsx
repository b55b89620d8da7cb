import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/text';
import { useLine } from '../use-line';
import { TicketChips } from './ticket-chips';

/** Latecomers are a tap away from being called again. */
export function MissedTickets(): ReactNode {
  const missed = useLine((line) => line.missed);
  if (missed.length === 0) return null;
  return (
    <View role="group" aria-label="Just missed" className="gap-2 px-1">
      <Label>Just missed</Label>
      <TicketChips tickets={missed} tone="quiet" />
    </View>
  );
}
