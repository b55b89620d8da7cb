import type { DrawQr } from './qr-drawing';

export async function loadQrDrawing(): Promise<DrawQr> {
  const { qrPicture } = await import('@/lib/qr');
  return (value, size) => (
    <img alt="" src={qrPicture(value)} width={size} style={{ imageRendering: 'pixelated' }} />
  );
}
