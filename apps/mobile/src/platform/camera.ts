import * as camera from 'expo-camera';
import { Linking } from 'react-native';

export type CameraModule = Pick<typeof camera, 'Camera' | 'CameraView'>;

export async function loadCamera(): Promise<CameraModule | 'insecure' | 'missing'> {
  return camera;
}

/** Where a refused permission can be given. A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = () => Linking.openSettings();
