import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { restart } from '@/platform/restart';
import { Backdrop } from './backdrop';
import { BackButton } from './header';
import { NotLoaded } from './states';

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
        {error && <BackButton fallback="/" />}
        {/* A restart also finds the code after an upgrade has renamed it. */}
        <NotLoaded error={error} onRetry={() => restart(reload)} />
      </View>
    </Backdrop>
  );
}
