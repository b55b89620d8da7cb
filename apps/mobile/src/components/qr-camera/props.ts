export interface CameraWords {
  starting: string;
  settings: string;
  retry: string;
  viewfinder: string;
  /** Stands for every reason why there is no camera, in a language that has no words for each. */
  off?: string;
}

export interface QrCameraProps {
  /** Called once for each QR held in view. */
  onCode: (text: string) => void;
  /** Holds a new QR back until this is false again. */
  paused?: boolean;
  /** What to do without a camera, as a sentence. */
  fallback: string;
  offersTorch?: boolean;
  words?: CameraWords;
}

export const ENGLISH: CameraWords = {
  starting: 'Starting the camera',
  settings: 'Open settings',
  retry: 'Try the camera again',
  viewfinder: 'Camera viewfinder',
};
