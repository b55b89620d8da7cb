import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Backdrop } from '@/components/backdrop';
import { TabBar } from './tab-bar';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

/** Android's back button leads from any tab to the Counter, which is the first. */
export function TabsLayout(): ReactNode {
  return (
    <Backdrop>
      <Tabs screenOptions={screenOptions} tabBar={(bar) => <TabBar {...bar} />}>
        <Tabs.Screen name="counter" />
      </Tabs>
    </Backdrop>
  );
}
