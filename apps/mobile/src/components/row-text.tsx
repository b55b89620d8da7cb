import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prose } from './text';

interface RowTextProps {
  label: string;
  hint?: string;
}

/** The words of a row that ends in a control. */
export function RowText({ label, hint }: RowTextProps): ReactNode {
  return (
    <View className="shrink grow basis-24 gap-0.5">
      <Prose strong>{label}</Prose>
      {hint && (
        <Prose tone="quiet" size="xs">
          {hint}
        </Prose>
      )}
    </View>
  );
}
