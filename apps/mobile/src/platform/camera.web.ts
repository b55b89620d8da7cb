import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraModule } from './camera';

const overrides = { locateFile: (): string => decoderUrl };

/** Left alone, expo-camera would fetch this from a public CDN, and hide a failure to get it. */
async function loadDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector/ponyfill');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}

export async function loadCamera(): Promise<CameraModule | 'insecure' | 'missing'> {
  if (!window.isSecureContext) return 'insecure';
  const camera = await import('expo-camera');
  if (!(await camera.CameraView.isAvailableAsync())) return 'missing';
  if (!('BarcodeDetector' in window)) await loadDecoder();
  return camera;
}

export const openCameraSettings: (() => void) | null = null;
