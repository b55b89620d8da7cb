import type { ReactNode } from 'react';
import { DeferredScreen } from '@/components/deferred-screen';

// What several routes import directly would be part of every first load.
const loadScreens = (): Promise<typeof import('./link-screens')> => import('./link-screens');

export function PassRoute(): ReactNode {
  return <DeferredScreen load={loadScreens}>{({ PassScreen }) => <PassScreen />}</DeferredScreen>;
}

export function SignInLinkRoute(): ReactNode {
  return (
    <DeferredScreen load={loadScreens}>
      {({ SignInLinkScreen }) => <SignInLinkScreen />}
    </DeferredScreen>
  );
}
