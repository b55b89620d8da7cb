import { Linking, type View } from 'react-native';

export type CameraLack = 'insecure' | 'missing';

/** Gets ready to read QRs, or says why this device never can. */
export async function prepareCamera(): Promise<CameraLack | null> {
  return null;
}

export interface CameraWatcher {
  onTorchFound: () => void;
  onEnded: () => void;
}

/** A phone restarts its camera by itself. expo-camera cannot tell if it has a torch, and most do. */
export function watchCamera(_frame: View, { onTorchFound }: CameraWatcher): () => void {
  onTorchFound();
  return () => {};
}

/** Where a refused permission can be given. A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = () => Linking.openSettings();
