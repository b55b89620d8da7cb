import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';

export function NotFoundRoute(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState icon="door" title="Wrong door" message="There is no screen at this address.">
        <Button label="Go to the start" variant="primary" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
