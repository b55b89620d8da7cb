import { NO_CONNECTION, type Result } from '@vqc/api';

/** An `import()` as a call. A bad signal can fail it in a browser and, unlike `lazy`, it can be repeated. */
export function fetchCode<Module>(importing: Promise<Module>): Promise<Result<Module>> {
  return importing.then(
    (module) => [null, module],
    () => [NO_CONNECTION, null],
  );
}
