import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';

export interface ColumnHead {
  title: string;
  /** Figures line up on the right. */
  figures?: boolean;
  /** Makes the heading a button. */
  onSort?: () => void;
  order?: 'asc' | 'desc';
}

interface ColumnHeadingProps {
  column: ColumnHead;
  width: number | undefined;
}

const sortings = {
  asc: { icon: 'up', aria: { 'aria-sort': 'ascending' } },
  desc: { icon: 'down', aria: { 'aria-sort': 'descending' } },
} as const;

export function ColumnHeading({ column, width }: ColumnHeadingProps): ReactNode {
  const { title, figures, onSort, order } = column;
  const sorting = order && sortings[order];
  const heading = (
    <Prose
      size="xs"
      strong={Boolean(order)}
      tone={order ? 'live' : 'quiet'}
      className={clsx(figures && 'text-right')}
    >
      {title}
    </Prose>
  );
  return (
    <View
      role="columnheader"
      {...sorting?.aria}
      className="grow justify-end px-[3px] pb-1.5"
      style={{ width }}
    >
      {!onSort && heading}
      {onSort && (
        <Touchable
          aria-label={`Sort by ${title}`}
          onPress={onSort}
          className={clsx('web:-outline-offset-2 min-h-12 justify-end', figures && 'items-end')}
        >
          {sorting && <Icon name={sorting.icon} tone="live" size={14} />}
          {heading}
        </Touchable>
      )}
    </View>
  );
}
