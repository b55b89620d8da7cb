import type { DrawQr } from './qr-drawing';

/** On demand, or Metro would put the encoder into every first load. */
export async function loadQrDrawing(): Promise<DrawQr> {
  const { qrPicture } = await import('@vqc/ui/qr');
  return (value, size) => (
    <img alt="" src={qrPicture(value)} width={size} style={{ imageRendering: 'pixelated' }} />
  );
}
