import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { TabBar } from './tab-bar';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

interface TabPageProps {
  children: ReactNode;
}

/** A browser only stacks the other tabs behind this one, where they would show and take focus. */
function TabPage({ children }: TabPageProps): ReactNode {
  const focused = useIsFocused();
  return <View className={clsx('flex-1', !focused && 'web:invisible')}>{children}</View>;
}

/** Android's back button leads from any tab to the Counter, which is the first. */
export function TabsLayout(): ReactNode {
  return (
    <Backdrop>
      <Tabs
        screenOptions={screenOptions}
        screenLayout={({ children }) => <TabPage>{children}</TabPage>}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        <Tabs.Screen name="counter" />
      </Tabs>
    </Backdrop>
  );
}
