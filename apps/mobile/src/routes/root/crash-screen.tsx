import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { restart } from '@/platform/restart';

/** Shown for a fault in the app itself, and when a browser cannot fetch a screen's code. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  return (
    <Backdrop>
      <View role="main" className="flex-1 px-4">
        <EmptyState
          icon="warning"
          tone="stop"
          title="This screen did not open"
          message={`Presses made on this device are safe. ${error.message}`}
        >
          <Button label="Try again" variant="primary" onPress={() => restart(retry)} />
        </EmptyState>
      </View>
    </Backdrop>
  );
}
