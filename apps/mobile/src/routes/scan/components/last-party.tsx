import type { Scanner } from '@vqc/stores/line/scanner';
import { formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Prose } from '@/components/text';
import { useTonightSince } from '../use-tonight-since';

interface LastPartyProps {
  scanner: Scanner;
}

/** The party that this door let in last, which can still be corrected. */
export function LastParty({ scanner }: LastPartyProps): ReactNode {
  const { admitted, admittedAt, ask } = useStore(scanner);
  const { number = 0, partySize = 1 } = admitted ?? {};
  if (admittedAt < useTonightSince() || partySize === 1) return null;
  return (
    <View className="rounded-control border-edge bg-card flex-row flex-wrap items-center justify-between border pl-3">
      <Prose>{`${formatTicketNumber(number)}: ${partySize} in`}</Prose>
      <Button label="Fewer came" variant="plain" onPress={() => ask('party')} />
    </View>
  );
}
