import { createSightings } from '@vqc/stores/line/sightings';
import { Camera } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { openCameraSettings, prepareCamera } from '@/platform/camera';
import { onForeground } from '@/platform/foreground';
import { Button } from '../button';
import { EmptyState, LoadingState } from '../states';
import { Viewfinder } from './viewfinder';

const problems = {
  denied: { title: 'Camera access is off', cause: 'Allow the camera in your settings to scan.' },
  insecure: { title: 'No camera here', cause: 'A browser shares its camera only over HTTPS.' },
  missing: { title: 'No camera here', cause: 'This device has no camera.' },
  failed: { title: 'The camera did not start', cause: 'It may be in use, or still need to load.' },
};
type CameraState = keyof typeof problems | 'starting' | 'ready';

async function startCamera(): Promise<CameraState> {
  const lack = await prepareCamera();
  if (lack) return lack;
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'ready' : 'denied';
}

export interface QrCameraProps {
  /** Called once for each QR held in view. */
  onCode: (text: string) => void;
  /** Holds a new QR back until this is false again. */
  paused?: boolean;
  /** What to do without a camera, as a sentence. */
  fallback: string;
}

export function CameraOrReason({ onCode, paused = false, fallback }: QrCameraProps): ReactNode {
  const focused = useIsFocused();
  const [state, setState] = useState<CameraState>('starting');
  const [sight] = useState(createSightings);
  const restart = (): void => setState('starting');

  useEffect(() => {
    if (state === 'starting') startCamera().then(setState, () => setState('failed'));
    // Whatever had the camera may have let it go.
    return state === 'failed' ? onForeground(() => setState('starting')) : undefined;
  }, [state]);

  if (state === 'starting' || !focused) return <LoadingState label="Starting the camera" />;
  if (state === 'ready') {
    return (
      <Viewfinder
        onSeen={(text) => sight(text, performance.now(), paused) && onCode(text)}
        onEnded={restart}
        onFailed={() => setState('failed')}
      />
    );
  }
  const { title, cause } = problems[state];
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      <EmptyState icon="camera" tone="quiet" title={title} message={`${cause} ${fallback}`}>
        {state === 'denied' && openCameraSettings && (
          <Button label="Open settings" icon="settings" onPress={openCameraSettings} />
        )}
        {(state === 'denied' || state === 'failed') && (
          <Button label="Try the camera again" icon="reset" onPress={restart} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
