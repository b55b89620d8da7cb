import fc from 'fast-check';
import { placeLabels, roundTicks } from '@/routes/analytics/charts/axes';

const seeded = { seed: 4 };

test('an axis has a few round whole numbers, and no more room than it needs', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(60), fc.nat(5_000_000)), (highest) => {
      const ticks = roundTicks(highest);
      expect(String(ticks[1])).toMatch(/^(1|2|25|5)0*$/);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(highest);
      expect(ticks.at(-2)).toBeLessThan(Math.max(1, highest));
    }),
    seeded,
  );
});

test('labels stay inside the graph and apart, at any text size', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.integer({ min: 7, max: 20 }),
      (bars, letterWidth) => {
        const labels = Array.from({ length: bars }, (_, bar) => ({
          text: `${bar} Jan`,
          x: ((bar + 0.5) * 220) / bars,
        }));
        const placed = placeLabels(labels, { from: 0, to: 220, letterWidth });
        expect(placed.length).toBeGreaterThan(0);
        for (const [index, { left, width }] of placed.entries()) {
          expect(left).toBeGreaterThanOrEqual(0);
          expect(left + width).toBeLessThan(placed[index + 1]?.left ?? 220.001);
        }
      },
    ),
    seeded,
  );
});
