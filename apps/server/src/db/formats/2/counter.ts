export const COUNTER = ``;
