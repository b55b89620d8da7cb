import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { restart } from '@/platform/restart';
import { Backdrop } from './backdrop';
import { IconButton } from './button';
import { goBack } from './header';
import { ErrorState, LoadingState } from './states';

interface DeferredScreenProps<Module> {
  load: () => Promise<Module>;
  children: (module: Module) => ReactNode;
}

/** A screen whose code a browser fetches on first use. */
export function DeferredScreen<Module>({ load, children }: DeferredScreenProps<Module>): ReactNode {
  const { data, error, reload } = useLazyModule(load);
  if (data) return children(data);
  return (
    <Backdrop>
      <View role="main" className="flex-1 px-4 py-3">
        {error && <IconButton icon="back" label="Back" onPress={() => goBack('/')} />}
        {/* A restart also finds the code after an upgrade has renamed it. */}
        {error && <ErrorState error={error} onRetry={() => restart(reload)} />}
        {!error && <LoadingState />}
      </View>
    </Backdrop>
  );
}
