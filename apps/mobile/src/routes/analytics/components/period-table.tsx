import type { Period } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { PagedTable } from './paged-table';

const longestDayHours = 25;

interface PeriodTableProps {
  periods: Period[];
  unit: 'Hour' | 'Day';
  nameOf: (at: string) => string;
}

export function PeriodTable({ periods, unit, nameOf }: PeriodTableProps): ReactNode {
  const label = `Entries per ${unit.toLowerCase()}`;
  const figures = (title: string, field: 'entries' | 'exits' | 'peak') => ({
    title,
    figures: true,
    cell: (period: Period) => formatCount(period[field]),
    tone: (period: Period) => (period[field] > 0 ? ('ink' as const) : ('quiet' as const)),
  });
  return (
    <Card label={label}>
      <PagedTable
        label={label}
        size={longestDayHours}
        rows={periods}
        keyOf={({ at }) => at}
        columns={[
          { title: unit, cell: ({ at }) => nameOf(at) },
          figures('Entries', 'entries'),
          figures('Exits', 'exits'),
          figures('Peak', 'peak'),
        ]}
      />
    </Card>
  );
}
