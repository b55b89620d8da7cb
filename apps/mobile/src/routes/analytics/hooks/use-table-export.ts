import type { SortedFileQuery } from '@vqc/models';
import type { Action } from '@/hooks/use-action';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

const calls = {
  events: 'exportEvents',
  sessions: 'exportSessions',
  nights: 'exportNights',
} as const;
type Table = keyof typeof calls;

function fileName(table: Table, { from, to }: SortedFileQuery): string {
  if (!from) return `${table}.csv`;
  return from === to ? `${table}-${from}.csv` : `${table}-${from}-to-${to}.csv`;
}

/** Exports one of the open venue's tables, with times that a spreadsheet can sort and chart. */
export function useTableExport(): Action<[Table, SortedFileQuery], string> {
  const { id, plan } = useVenueFields('id', 'plan');
  const csv = useCsvExport();
  return {
    ...csv,
    error: plan === 'free' ? csv.error : null,
    run: (table, query) =>
      csv.run(fileName(table, query), () =>
        api[calls[table]]({ id }, { ...query, times: 'local' }),
      ),
  };
}
