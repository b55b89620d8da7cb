import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Prose } from './text';

interface PagerProps {
  /** What the rows are, for screen readers. */
  of: string;
  offset: number;
  size: number;
  total: number;
  onTurn: (offset: number) => void;
}

export function Pager({ of, offset, size, total, onTurn }: PagerProps): ReactNode {
  if (total <= size) return null;
  const last = Math.min(total, offset + size);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        repeats
        icon="back"
        label={`Previous page of ${of}`}
        disabled={offset === 0}
        onPress={() => onTurn(Math.max(0, offset - size))}
      />

      <Prose aria-live="polite" size="xs" tone="quiet" className="flex-1 text-center">
        {`${formatCount(offset + 1)}–${formatCount(last)} of ${formatCount(total)}`}
      </Prose>

      <IconButton
        repeats
        icon="forward"
        label={`Next page of ${of}`}
        disabled={last === total}
        onPress={() => onTurn(last)}
      />
    </View>
  );
}
