import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Prose } from '@/components/text';
import type { Tone } from '@/components/tone';
import { Touchable } from '@/components/touchable';
import { type ColumnHead, ColumnHeading } from './column-heading';
import { Measured } from './measured';

export interface Column<Row> extends ColumnHead {
  cell: (row: Row) => string;
  /** Text of any length, which wraps at about this many letters. */
  wrapAt?: number;
  tone?: (row: Row) => Tone;
  /** Strikes the cell through, and says why below it. */
  struck?: (row: Row) => string | null;
}

export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  keyOf: (row: Row) => string;
  /** Makes rows choosable. Each gets a line above its cells. */
  choice?: {
    key: string | undefined;
    onChoose: (row: Row) => void;
    nameOf: (row: Row) => string;
    caption: (row: Row, chosen: boolean) => ReactNode;
  };
}

/** In letters. */
const cellGap = 0.8;
const narrowPhone = 360;

function longestLine(texts: string[]): number {
  return Math.max(...texts.flatMap((text) => text.split('\n')).map((line) => line.length));
}

/** Columns share the width by what they hold. When that is too little, the table scrolls sideways. */
export function Table<Row>({ label, columns, rows, keyOf, choice }: TableProps<Row>): ReactNode {
  // On the smallest phones a table also takes most of its card's padding.
  const narrow = useWindowDimensions().width < narrowPhone;
  const lines = rows.map((row) => ({ row, cells: columns.map(({ cell }) => cell(row)) }));
  const letters = columns.map(({ title, wrapAt }, index) =>
    Math.max(
      Math.min(
        wrapAt ?? Number.POSITIVE_INFINITY,
        longestLine(lines.map(({ cells }) => cells[index] ?? '')),
      ),
      longestLine([title]),
    ),
  );

  function drawRows(widths: number[]): ReactNode {
    return lines.map(({ row, cells }) => {
      const key = keyOf(row);
      const drawn = columns.map(({ title, figures, tone, struck }, index) => (
        <View key={title} role="cell" className="grow px-[3px]" style={{ width: widths[index] }}>
          <Prose
            size="xs"
            strong={figures}
            tone={tone?.(row)}
            className={clsx(figures && 'text-right', struck?.(row) && 'line-through')}
          >
            {cells[index]}
          </Prose>
          {struck?.(row) && (
            <Prose size="xs" tone="wait">
              {struck(row)}
            </Prose>
          )}
        </View>
      ));
      // A phone's screen reader knows no tables, so a row says its own headings.
      const spoken = columns
        .flatMap(({ title, struck }, index) => [`${title} ${cells[index]}`, struck?.(row)])
        .filter(Boolean)
        .join(', ')
        .replaceAll('\n', ' ');
      if (!choice) {
        return (
          <View
            key={key}
            accessible
            role="row"
            aria-label={spoken}
            className="border-edge flex-row border-t py-1.5"
          >
            {drawn}
          </View>
        );
      }
      const chosen = key === choice.key;
      return (
        <Touchable
          key={key}
          role="row"
          aria-label={`${choice.nameOf(row)}: ${spoken}`}
          aria-selected={chosen}
          onPress={() => choice.onChoose(row)}
          className={clsx(
            'web:-outline-offset-2 min-h-12 gap-1 border-t py-2.5',
            chosen ? 'border-live bg-live-soft' : 'border-edge',
          )}
        >
          <View aria-hidden className="px-[3px]">
            {choice.caption(row, chosen)}
          </View>
          <View className="flex-row items-center">{drawn}</View>
        </Touchable>
      );
    });
  }

  return (
    <View className={narrow ? '-mx-2.5' : '-mx-[3px]'}>
      <Measured>
        {({ width, letterWidth }) => {
          const widths = letters.map(
            (count) => Math.ceil(count * letterWidth) + Math.ceil(cellGap * letterWidth),
          );
          const needed = widths.reduce((sum, need) => sum + need);
          const overflows = needed > width;
          return (
            <>
              {overflows && (
                <Prose aria-hidden size="xs" tone="quiet" className="px-[3px] pb-2 text-right">
                  Scroll sideways
                </Prose>
              )}
              <ScrollView
                horizontal
                scrollEnabled={overflows}
                tabIndex={overflows ? 0 : undefined}
                contentContainerClassName="grow"
              >
                <View role="table" aria-label={label} className="grow" style={{ width: needed }}>
                  <View role="row" className="flex-row">
                    {columns.map((column, index) => (
                      <ColumnHeading key={column.title} column={column} width={widths[index]} />
                    ))}
                  </View>
                  {drawRows(widths)}
                </View>
              </ScrollView>
            </>
          );
        }}
      </Measured>
    </View>
  );
}
