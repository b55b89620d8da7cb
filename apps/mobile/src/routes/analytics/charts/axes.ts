const mostSections = 5;

/** Round whole numbers from 0 to the first one that is at least `highest`. */
export function roundTicks(highest: number): number[] {
  const least = Math.max(1, highest / mostSections);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 2, 2.5, 5, 10].map((factor) => factor * magnitude);
  const step = steps.find((each) => each >= least && Number.isInteger(each)) ?? 10 * magnitude;
  const sections = Math.max(1, Math.ceil(highest / step));
  return Array.from({ length: sections + 1 }, (_, index) => index * step);
}

export interface AxisLabel {
  text: string;
  /** What it points at, from the left of the plot. */
  x: number;
}

export interface PlacedLabel extends AxisLabel {
  left: number;
  width: number;
}

interface LabelRoom {
  /** The stretch that labels must stay within. */
  from: number;
  to: number;
  letterWidth: number;
}

/** Centres labels on their marks, and drops any that would touch or repeat the one before. */
export function placeLabels(
  labels: AxisLabel[],
  { from, to, letterWidth }: LabelRoom,
): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  for (const label of labels) {
    const width = Math.ceil(label.text.length * letterWidth) + 2;
    const left = Math.max(from, Math.min(label.x - width / 2, to - width));
    const before = placed.at(-1);
    const fits = !before || left >= before.left + before.width + letterWidth / 2;
    if (fits && label.text !== before?.text) placed.push({ ...label, left, width });
  }
  return placed;
}

/** How many marks, `gap` apart, a label of this many letters needs to itself. */
export function marksPerLabel(letters: number, letterWidth: number, gap: number): number {
  return Math.ceil(((letters + 2) * letterWidth) / gap);
}
