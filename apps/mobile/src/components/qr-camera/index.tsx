import type { ReactNode } from 'react';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { ErrorState, LoadingState } from '../states';
import type { QrCameraProps } from './camera';

const loadCamera = (): Promise<typeof import('./camera')> => import('./camera');

/** Fills its parent with the viewfinder, or with the reason why there is none. */
export function QrCamera(props: QrCameraProps): ReactNode {
  const { data, error, reload } = useLazyModule(loadCamera);
  if (data) return <data.CameraOrReason {...props} />;
  if (error) return <ErrorState error={error} onRetry={reload} />;
  return <LoadingState label="Starting the camera" />;
}
