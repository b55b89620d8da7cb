import { SECOND_MS } from '@vqc/models/limits';
import { type ReactNode, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { device } from '@/lib/stores';

export interface ScannerKeysProps {
  onCode: (text: string) => void;
}

/** The field below would keep taking the focus from a screen reader, so it has to be asked for. */
export const scannerNeedsSetting: boolean = true;

/** React Native gives keys only to a field, so an unseen one has the focus while no other does. */
export function ScannerKeys({ onCode }: ScannerKeysProps): ReactNode {
  const wanted = useStore(device, ({ hardwareScanner }) => hardwareScanner);
  const field = useRef<TextInput>(null);

  useEffect(() => {
    if (!wanted) return;
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [wanted]);

  if (!wanted) return null;
  return (
    <TextInput
      ref={field}
      aria-label="Hardware scanner"
      autoFocus
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      className="absolute h-px w-px opacity-0"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        field.current?.clear();
        if (text) onCode(text);
      }}
    />
  );
}
