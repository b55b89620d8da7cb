import type { Result } from '@vqc/api';
import type { SortedRangeQuery } from '@vqc/models';
import { type Action, useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { saveCsv } from '@/platform/save-file';

type Table = 'events' | 'sessions';

/** Decoding the reply drops it, and without it Excel misreads every accent. */
const byteOrderMark = '\uFEFF';

function fileName(table: Table, { from, to }: SortedRangeQuery): string {
  if (!from) return `${table}.csv`;
  return from === to ? `${table}-${from}.csv` : `${table}-${from}-to-${to}.csv`;
}

/** Its `error` is only ever the plan's limit, which the screen explains. Other failures are toasts. */
export function useCsvExport(): Action<[Table, SortedRangeQuery], string> {
  const id = useVenue((venue) => venue.id);
  const action = useAction(
    async (table: Table, query: SortedRangeQuery): Promise<Result<string>> => {
      const download = table === 'events' ? api.exportEvents : api.exportSessions;
      const result = await download({ id }, query);
      const [error, text] = result;
      if (!error) {
        await saveCsv(fileName(table, query), byteOrderMark + text).catch(() =>
          showToast('The file could not be saved. Free some space and try again.', 'error'),
        );
      } else if (error.code !== 'plan_limit') {
        showToast(error.message, error.code === 'no_data' ? 'info' : 'error');
      }
      return result;
    },
  );
  return { ...action, error: action.error?.code === 'plan_limit' ? action.error : null };
}
