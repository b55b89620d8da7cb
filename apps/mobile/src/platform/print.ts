import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** What iOS rejects with when its dialog is only closed. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog for a document, and rejects if the phone cannot print. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CLOSED) throw error;
  });
}

export type SharePage = (html: string, title: string) => Promise<void>;

/** Opens the share sheet on the document as a PDF. */
export const sharePage: SharePage | null = async (html, title) => {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
};

/** Only a browser has a Print command of its own. */
export function offerToPrint(_page: () => string): () => void {
  return () => {};
}
