import Toast from 'react-native-toast-message';

export type ToastKind = 'info' | 'success' | 'error';

/** A passing message at the top of the screen. */
export function showToast(message: string, kind: ToastKind = 'info'): void {
  Toast.show({ type: kind, text1: message });
}
