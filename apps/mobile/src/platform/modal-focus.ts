/** For a modal that is open while its caller is mounted. A phone moves the focus by itself. */
export function useModalFocus(): void {}
