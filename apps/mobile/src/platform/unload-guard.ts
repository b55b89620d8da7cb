/** A phone gives an app no say in being closed, and its back button goes through the navigator. */
export function useUnloadGuard(_unsaved: boolean, _onBack: () => void): void {}
