import { printAsync } from 'expo-print';

/** What iOS rejects with when its dialog is only closed. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog for a page, and rejects if the phone cannot print. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CLOSED) throw error;
  });
}
