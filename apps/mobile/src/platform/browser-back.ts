/** Android's back button reaches a modal or the navigator by itself. */
export function useBrowserBack(_wanted: boolean, _onBack: () => void): void {}
