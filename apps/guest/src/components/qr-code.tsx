import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  label: string;
}

function trace(value: string): { size: number; path: string } {
  const { data, size } = encode(value, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

/** Black on white with its quiet zone, as wide as its parent. */
export function QrCode({ value, label }: QrCodeProps): JSX.Element {
  const { size, path } = useMemo(() => trace(value), [value]);
  return (
    <svg
      aria-label={label}
      class="rounded-control w-full scheme-only-light forced-color-adjust-none"
      role="img"
      shape-rendering="crispEdges"
      viewBox={`0 0 ${size} ${size}`}
    >
      <rect class="fill-white" height={size} width={size} />
      <path class="fill-black" d={path} />
    </svg>
  );
}
