import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { loadQrDrawing } from '@/platform/qr-drawing';
import { ErrorState } from './states';

interface QrCodeProps {
  value: string;
  /** The width with its margin, in points. */
  size: number;
  /** Read by screen readers. */
  label: string;
}

/** Black on white in every theme, because scanners expect that. */
export function QrCode({ value, size, label }: QrCodeProps): ReactNode {
  const { data: draw, error, reload } = useLazyModule(loadQrDrawing);
  if (error) return <ErrorState error={error} onRetry={reload} />;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-control self-center overflow-hidden bg-white"
      style={{ width: size, height: size }}
    >
      {draw?.(value, size)}
    </View>
  );
}
