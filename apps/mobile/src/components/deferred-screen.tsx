import { type ReactNode, Suspense } from 'react';
import { Backdrop } from './backdrop';
import { LoadingState } from './states';

interface DeferredScreenProps {
  /** A screen made with `lazy`. */
  children: ReactNode;
}

/** Shows progress while a browser fetches a screen's code. */
export function DeferredScreen({ children }: DeferredScreenProps): ReactNode {
  const loading = (
    <Backdrop>
      <LoadingState />
    </Backdrop>
  );
  return <Suspense fallback={loading}>{children}</Suspense>;
}
