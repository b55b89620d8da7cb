import type { Period } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import { metricNames } from '../wording';
import type { Column, TableProps } from './table';

/** The hours of the longest day. */
export const periodsPerPage = 25;

export function periodTable(
  periods: Period[],
  unit: 'Hour' | 'Day',
  nameOf: (at: string) => string,
): TableProps<Period> {
  const figures = (['entries', 'exits', 'peak'] as const).map(
    (metric): Column<Period> => ({
      title: metricNames[metric],
      figures: true,
      cell: (period) => formatCount(period[metric]),
      tone: (period) => (period[metric] > 0 ? 'ink' : 'quiet'),
    }),
  );
  return {
    label: `Entries per ${unit.toLowerCase()}`,
    rows: periods,
    keyOf: ({ at }) => at,
    columns: [{ title: unit, cell: ({ at }) => nameOf(at) }, ...figures],
  };
}
