import type { Result } from '@vqc/api';
import Toast from 'react-native-toast-message';

type ToastKind = 'info' | 'success' | 'error';

const FRESH_MS = 1000;
let latest: { message: string; kind: ToastKind; at: number } | undefined;

/** A passing message at the top of the screen. */
export function showToast(message: string, kind: ToastKind = 'info'): void {
  Toast.show({ type: kind, text1: message });
  latest = { message, kind, at: Date.now() };
}

/** A toast that is shown as a sheet closes would vanish with the sheet's host. */
export function handOverToast(): void {
  if (latest && Date.now() - latest.at < FRESH_MS) showToast(latest.message, latest.kind);
}

/** For an action that has no sheet to show its failure in. */
export async function toastFailure<Data>(action: Promise<Result<Data>>): Promise<Result<Data>> {
  const result = await action;
  if (result[0]) showToast(result[0].message, 'error');
  return result;
}
