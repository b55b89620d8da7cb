import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Label } from '@/components/text';

interface FiguresProps {
  /** Each figure under its label. */
  of: Record<string, string>;
}

export function Figures({ of }: FiguresProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {Object.entries(of).map(([label, figure]) => (
        <View key={label} accessible className="min-w-18 grow">
          <Label>{label}</Label>
          <Figure>{figure}</Figure>
        </View>
      ))}
    </View>
  );
}
