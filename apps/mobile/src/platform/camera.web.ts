import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraModule } from './camera';

// Read first, because the decoder installs itself under this name.
const browserDecodes = 'BarcodeDetector' in window;
const overrides = { locateFile: (): string => decoderUrl };

/** Left alone, expo-camera would fetch this from a public CDN, and hide a failure to get it. */
async function loadDecoder(): Promise<void> {
  // The entry that expo-camera imports: with two, Metro would move the code into every first load.
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}

export async function loadCamera(): Promise<CameraModule | 'insecure' | 'missing'> {
  if (!window.isSecureContext) return 'insecure';
  const camera = await import('expo-camera');
  if (!(await camera.CameraView.isAvailableAsync())) return 'missing';
  if (!browserDecodes) await loadDecoder();
  return camera;
}

export const openCameraSettings: (() => void) | null = null;
