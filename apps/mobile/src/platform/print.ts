import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a page. iOS rejects when the dialog is only closed. */
export function printPage(html: string): void {
  printAsync({ html }).catch(() => {});
}
