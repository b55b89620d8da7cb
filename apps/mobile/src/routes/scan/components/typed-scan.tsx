import type { Shown } from '@vqc/stores/line/scanner';
import { type ReactNode, useEffect } from 'react';
import { useScanner } from '../use-scanner';
import { ScanOutcome } from './scan-outcome';

interface TypedScanProps {
  /** Each new object is checked, also if its ticket is the same. */
  shown: Shown;
}

/** A scan on a screen that has no camera. */
export function TypedScan({ shown }: TypedScanProps): ReactNode {
  const scanner = useScanner();
  useEffect(() => {
    scanner.getState().check(shown);
  }, [scanner, shown]);
  return <ScanOutcome scanner={scanner} />;
}
