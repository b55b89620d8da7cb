export function median(values: number[]): number | null {
  const ordered = Float64Array.from(values).sort();
  const [lower, upper] = [ordered[(values.length - 1) >> 1], ordered[values.length >> 1]];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
