import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { ErrorState } from './states';

const loadDrawing = (): Promise<typeof import('react-native-qrcode-svg')> =>
  import('react-native-qrcode-svg');

/** Four modules of the smallest QR, which has 21 across: no larger one gets fewer. */
const marginShare = 4 / 21;

interface QrCodeProps {
  value: string;
  /** The width with its margin, in points. */
  size: number;
  /** Read by screen readers. */
  label: string;
}

/** Black on white in every theme, because scanners expect that. */
export function QrCode({ value, size, label }: QrCodeProps): ReactNode {
  const { data: drawing, error, reload } = useLazyModule(loadDrawing);
  if (error) return <ErrorState error={error} onRetry={reload} />;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-control self-center overflow-hidden bg-white"
      style={{ width: size, height: size }}
    >
      {drawing && <drawing.default value={value} size={size} quietZone={size * marginShare} />}
    </View>
  );
}
