export const HISTORY = ``;
