import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { Prose } from '@/components/text';
import { restart } from '@/platform/restart';

/** Shown for a fault in the app itself, and when a browser cannot fetch a screen's code. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  return (
    <Backdrop>
      <ScrollView role="main" contentContainerClassName="grow px-4">
        <EmptyState
          icon="warning"
          tone="stop"
          title="This screen did not open"
          message="Check the signal, then try again. Presses made on this device are safe."
        >
          <Button label="Try again" variant="primary" onPress={() => restart(retry)} />
          <Prose selectable size="xs" tone="quiet" numberOfLines={3} className="text-center">
            {error.message}
          </Prose>
        </EmptyState>
      </ScrollView>
    </Backdrop>
  );
}
