import type { ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';
import { HardwareScanner } from './hardware-scanner';
import { loadLineScreens } from './load-screens';

export function DeferredQueue(): ReactNode {
  return (
    <>
      <DeferredScreen load={loadLineScreens}>{({ QueueRoute }) => <QueueRoute />}</DeferredScreen>
      <HardwareScanner />
    </>
  );
}

export function DeferredScan(): ReactNode {
  return <DeferredScreen load={loadLineScreens}>{({ ScanRoute }) => <ScanRoute />}</DeferredScreen>;
}
