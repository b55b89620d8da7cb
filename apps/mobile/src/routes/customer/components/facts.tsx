import type { Fact } from '@vqc/ui/guest-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Label } from '@/components/text';

interface FactsProps {
  facts: Fact[];
}

/** Goes in a row. They stand side by side where there is room, and otherwise one above another. */
export function Facts({ facts }: FactsProps): ReactNode {
  return (
    <View className="shrink grow basis-[6rem] flex-row flex-wrap justify-evenly gap-x-4 gap-y-2">
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="max-w-full items-center">
          <Label className="text-center">{label}</Label>
          <Figure className="text-center">{value}</Figure>
        </View>
      ))}
    </View>
  );
}
