import type { Fact } from '@vqc/ui/ticket-wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Label } from '@/components/text';

interface FactsProps {
  facts: Fact[];
}

export function Facts({ facts }: FactsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-7 gap-y-3">
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="max-w-full items-center gap-1">
          <Label>{label}</Label>
          <Figure className="text-center">{value}</Figure>
        </View>
      ))}
    </View>
  );
}
