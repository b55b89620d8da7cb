import { NO_CONNECTION, type Result } from '@vqc/api';
import { useCallback } from 'react';
import { type Loaded, useFocusLoad } from './use-focus-load';

/**
 * Runs an `import()`, which a bad signal can fail in a browser. Unlike `lazy`, it can be tried
 * again, and React does not hold its result back for 300 ms. Define `load` outside the component.
 */
export function useLazyModule<Module>(load: () => Promise<Module>): Loaded<Module> {
  return useFocusLoad(
    useCallback(
      (): Promise<Result<Module>> =>
        load().then(
          (module) => [null, module],
          () => [NO_CONNECTION, null],
        ),
      [load],
    ),
  );
}
