export const LINE = ``;
