import type { Result } from '@vqc/api';
import { type Action, useAction } from '@/hooks/use-action';
import { showToast } from '@/lib/toast';
import { saveCsv } from '@/platform/save-file';

type Download = () => Promise<Result<string>>;

/** Decoding the reply drops it, and without it Excel misreads every accent. */
const byteOrderMark = '\uFEFF';

/** Its `error` is only ever the plan's limit, which the screen explains. Other failures are toasts. */
export function useCsvExport(): Action<[fileName: string, download: Download], string> {
  const action = useAction(async (fileName: string, download: Download) => {
    const result = await download();
    const [error, text] = result;
    if (!error) {
      await saveCsv(fileName, byteOrderMark + text).catch(() =>
        showToast('The file could not be saved. Free some space and try again.', 'error'),
      );
    } else if (error.code !== 'plan_limit') {
      showToast(error.message, error.code === 'no_data' ? 'info' : 'error');
    }
    return result;
  });
  return { ...action, error: action.error?.code === 'plan_limit' ? action.error : null };
}
