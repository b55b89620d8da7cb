import type { ReactNode } from 'react';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { NotLoaded } from '../states';
import { ENGLISH, type QrCameraProps } from './props';

const loadCamera = (): Promise<typeof import('./camera')> => import('./camera');

/** Fills its parent with the viewfinder, or with the reason why there is none. */
export function QrCamera(props: QrCameraProps): ReactNode {
  const { data, error, reload } = useLazyModule(loadCamera);
  if (data) return <data.CameraOrReason {...props} />;
  return <NotLoaded error={error} onRetry={reload} label={(props.words ?? ENGLISH).starting} />;
}
