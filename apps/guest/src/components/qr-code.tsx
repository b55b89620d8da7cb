import { qrPicture } from '@vqc/ui/qr';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';

interface QrCodeProps {
  value: string;
  label: string;
}

/** Black on white with its quiet zone, as wide as its parent. */
export function QrCode({ value, label }: QrCodeProps): JSX.Element {
  return (
    <img
      alt={label}
      class="rounded-control aspect-square w-full [image-rendering:pixelated]"
      src={useMemo(() => qrPicture(value), [value])}
    />
  );
}
