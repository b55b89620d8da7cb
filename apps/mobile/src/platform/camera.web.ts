import { CameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraLack, CameraWatcher } from './camera';

const CHECK_MS = 500;

// Asked first, as the decoder takes this name. Android without Google's services has no formats.
const ownFormats = globalThis.BarcodeDetector?.getSupportedFormats().catch((): string[] => []);
const overrides = { locateFile: (): string => decoderUrl };

/** Left alone, expo-camera would fetch this from a public CDN, and hide a failure to get it. */
async function loadDecoder(): Promise<void> {
  // The entry that expo-camera imports: with two, Metro would move the code into every first load.
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import(
    'barcode-detector'
  );
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
  globalThis.BarcodeDetector = BarcodeDetector;
}

export async function prepareCamera(): Promise<CameraLack | null> {
  if (!window.isSecureContext) return 'insecure';
  if (!(await CameraView.isAvailableAsync())) return 'missing';
  if (!(await ownFormats)?.includes('qr_code')) await loadDecoder();
  return null;
}

/** A call or the lock screen ends the track, with no event if the page was frozen meanwhile. */
export function watchCamera(frame: HTMLElement, watcher: CameraWatcher): () => void {
  const timer = setInterval(() => {
    const stream = frame.querySelector('video')?.srcObject;
    const [track] = stream instanceof MediaStream && !document.hidden ? stream.getTracks() : [];
    const abilities = track?.getCapabilities?.() ?? {};
    if (track?.readyState === 'ended') watcher.onEnded();
    else if ('torch' in abilities && abilities.torch) watcher.onTorchFound();
  }, CHECK_MS);
  return () => clearInterval(timer);
}

export const openCameraSettings: (() => void) | null = null;
