import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { showToast } from '@/lib/toast';
import { ScannerKeys } from '@/platform/scanner-keys';
import { loadLineScreens } from './load-screens';

/** Checks the tickets that a hardware scanner reads, and shows each result over the screen. */
export function HardwareScanner(): ReactNode {
  return useIsFocused() && <Listening />;
}

function Listening(): ReactNode {
  const [result, setResult] = useState<ReactNode>(null);

  function check(token: string): void {
    loadLineScreens().then(
      ({ TypedScan }) => setResult(<TypedScan shown={{ token }} />),
      () => showToast('No connection. The ticket was not checked.', 'error'),
    );
  }

  return (
    <>
      <ScannerKeys onCode={check} />
      {result}
    </>
  );
}
