import { createSightings } from '@vqc/stores/line/sightings';
import { Camera } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { openCameraSettings, prepareCamera } from '@/platform/camera';
import { onForeground } from '@/platform/foreground';
import { Button } from '../button';
import { EmptyState, LoadingState } from '../states';
import { ENGLISH, type QrCameraProps } from './props';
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

export function CameraOrReason({
  onCode,
  paused = false,
  fallback,
  offersTorch = false,
  words = ENGLISH,
}: QrCameraProps): ReactNode {
  const focused = useIsFocused();
  const [state, setState] = useState<CameraState>('starting');
  const [sight] = useState(createSightings);
  const restart = (): void => setState('starting');

  useEffect(() => {
    if (state === 'starting') startCamera().then(setState, () => setState('failed'));
    // Whatever had the camera may have let it go.
    return state === 'failed' ? onForeground(() => setState('starting')) : undefined;
  }, [state]);

  if (state === 'starting' || !focused) return <LoadingState label={words.starting} />;
  if (state === 'ready') {
    return (
      <Viewfinder
        label={words.viewfinder}
        offersTorch={offersTorch}
        onSeen={(text) => sight(text, performance.now(), paused) && onCode(text)}
        onEnded={restart}
        onFailed={() => setState('failed')}
      />
    );
  }
  const { title, cause } = problems[state];
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      <EmptyState
        icon="camera"
        tone="quiet"
        title={words.off ?? title}
        message={words.off ? fallback : `${cause} ${fallback}`}
      >
        {state === 'denied' && openCameraSettings && (
          <Button label={words.settings} icon="settings" onPress={openCameraSettings} />
        )}
        {(state === 'denied' || state === 'failed') && (
          <Button label={words.retry} icon="reset" onPress={restart} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
