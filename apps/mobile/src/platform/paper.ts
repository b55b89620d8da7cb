/** Prints the screen's report, as `paper.css` lays it out. Only a browser can. */
export const printReport: (() => void) | null = null;
