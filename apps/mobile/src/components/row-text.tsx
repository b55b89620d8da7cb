import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './text';

interface RowTextProps {
  label: string;
  hint?: string;
}

/** The words of a row that ends in a control. */
export function RowText({ label, hint }: RowTextProps): ReactNode {
  return (
    <View className="shrink grow basis-24 gap-0.5">
      <Copy strong>{label}</Copy>
      {hint && (
        <Copy tone="quiet" size="xs">
          {hint}
        </Copy>
      )}
    </View>
  );
}
