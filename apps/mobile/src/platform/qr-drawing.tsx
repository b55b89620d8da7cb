import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';

/** Four modules of the smallest QR, which has 21 across: no larger one gets fewer. */
const MARGIN_SHARE = 4 / 21;

export type DrawQr = (value: string, size: number) => ReactNode;

export async function loadQrDrawing(): Promise<DrawQr> {
  return (value, size) => <QRCode value={value} size={size} quietZone={size * MARGIN_SHARE} />;
}
