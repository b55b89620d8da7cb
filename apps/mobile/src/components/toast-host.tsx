import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { handOverToast } from '@/lib/toast';
import { Banner } from './banner';
import type { Hue } from './tone';

function drawAs(tone: Hue): (toast: ToastConfigParams<unknown>) => ReactNode {
  return ({ isVisible, text1 = '' }) =>
    isVisible && (
      // In a browser, the library's own container would turn touches back on for this.
      <View pointerEvents="none" className="w-full max-w-[560px] px-4">
        <Banner tone={tone} message={text1} />
      </View>
    );
}

const config: ToastConfig = {
  info: drawAs('live'),
  success: drawAs('admit'),
  error: drawAs('stop'),
};

/** Toasts never take a touch, so that none can swallow a press at the door. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => handOverToast, []);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast config={config} topOffset={top + 12} visibilityTime={3500} swipeable={false} />
    </View>
  );
}
