import { createSightings } from '@vqc/stores/line/sightings';
import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type CameraModule, loadCamera, openCameraSettings } from '@/platform/camera';
import { Button } from './button';
import { EmptyState, LoadingState } from './states';

const problems = {
  denied: { title: 'Camera access is off', cause: 'Allow the camera in your settings to scan.' },
  insecure: { title: 'No camera here', cause: 'A browser shares its camera only over HTTPS.' },
  missing: { title: 'No camera here', cause: 'This device has no camera.' },
  failed: { title: 'The camera did not start', cause: 'It may be in use, or still need to load.' },
};
type Problem = keyof typeof problems;

const qrOnly: BarcodeSettings = { barcodeTypes: ['qr'] };

async function startCamera(): Promise<CameraModule | Problem> {
  const loaded = await loadCamera();
  if (typeof loaded === 'string') return loaded;
  const { granted } = await loaded.Camera.requestCameraPermissionsAsync();
  return granted ? loaded : 'denied';
}

interface QrCameraProps {
  /** Called once for each QR held in view. */
  onCode: (text: string) => void;
  /** Holds a new QR back until this is false again. */
  paused?: boolean;
  /** What to do without a camera, as a sentence. */
  fallback: string;
}

/** Fills its parent with the viewfinder, or with the reason why there is none. */
export function QrCamera({ onCode, paused = false, fallback }: QrCameraProps): ReactNode {
  const focused = useIsFocused();
  const [camera, setCamera] = useState<CameraModule | Problem | null>(null);
  const [sight] = useState(createSightings);
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef({ onCode, paused });

  useEffect(() => {
    latest.current = { onCode, paused };
  });

  useEffect(() => {
    if (camera === null) startCamera().then(setCamera, () => setCamera('failed'));
  }, [camera]);

  function report({ data }: BarcodeScanningResult): void {
    if (data && sight(data, performance.now(), latest.current.paused)) latest.current.onCode(data);
  }

  if (camera === null) return <LoadingState label="Starting the camera" />;
  if (typeof camera === 'string') {
    const { title, cause } = problems[camera];
    return (
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <EmptyState icon="camera" tone="quiet" title={title} message={`${cause} ${fallback}`}>
          {camera === 'denied' && openCameraSettings && (
            <Button label="Open settings" icon="settings" onPress={openCameraSettings} />
          )}
          {(camera === 'denied' || camera === 'failed') && (
            <Button label="Try the camera again" icon="reset" onPress={() => setCamera(null)} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Camera viewfinder"
      className="rounded-card border-edge min-h-40 flex-1 items-center justify-center overflow-hidden border bg-black"
    >
      {focused && (
        <camera.CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={qrOnly}
          onBarcodeScanned={report}
          onMountError={() => setCamera('failed')}
        />
      )}
      {/* A mid tone, which shows against a night street and against a paper ticket. */}
      <View className="aspect-square h-3/5 max-h-56 justify-between">
        <View className="h-1/5 flex-row justify-between">
          <View className="border-action w-1/5 border-t-4 border-l-4" />
          <View className="border-action w-1/5 border-t-4 border-r-4" />
        </View>
        <View className="h-1/5 flex-row justify-between">
          <View className="border-action w-1/5 border-b-4 border-l-4" />
          <View className="border-action w-1/5 border-r-4 border-b-4" />
        </View>
      </View>
    </View>
  );
}
