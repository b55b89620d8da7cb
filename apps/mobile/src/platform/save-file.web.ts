import { MINUTE_MS } from '@vqc/models/limits';

/** A browser downloads the file instead of sharing it. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  // Safari reads the address only after its "Download?" question.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
