import { lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

const QrDrawing = lazy(() => import('react-native-qrcode-svg'));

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
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-control self-center overflow-hidden bg-white"
      style={{ width: size, height: size }}
    >
      <Suspense>
        <QrDrawing value={value} size={size} quietZone={size * marginShare} />
      </Suspense>
    </View>
  );
}
