import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { watchCamera } from '@/platform/camera';
import { IconButton } from '../button';

const qrOnly: BarcodeSettings = { barcodeTypes: ['qr'] };

interface ViewfinderProps {
  label: string;
  offersTorch: boolean;
  /** Called many times a second while a QR is in view. */
  onSeen: (text: string) => void;
  onEnded: () => void;
  onFailed: () => void;
}

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const [hasTorch, setHasTorch] = useState(false);
  const [lit, setLit] = useState(false);
  const frame = useRef<View>(null);
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef(props);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!frame.current) return;
    return watchCamera(frame.current, {
      onTorchFound: () => setHasTorch(true),
      onEnded: () => latest.current.onEnded(),
    });
  }, []);

  return (
    <View ref={frame} className="min-h-40 flex-1">
      <View
        accessible
        role="img"
        aria-label={props.label}
        className="rounded-card border-edge flex-1 items-center justify-center overflow-hidden border bg-black"
      >
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={lit}
          barcodeScannerSettings={qrOnly}
          onBarcodeScanned={({ data }) => data && latest.current.onSeen(data)}
          onMountError={props.onFailed}
        />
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
      {props.offersTorch && hasTorch && (
        <View className="absolute right-2 bottom-2">
          <IconButton
            icon="torch"
            label={lit ? 'Turn the torch off' : 'Turn the torch on'}
            variant={lit ? 'primary' : 'secondary'}
            onPress={() => setLit(!lit)}
          />
        </View>
      )}
    </View>
  );
}
