import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OnlyIf } from '@/components/admin-only';
import { Backdrop } from '@/components/backdrop';
import { TabBar } from './tab-bar';
import { useTabs } from './use-tabs';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

interface TabPageProps {
  name: string;
  children: ReactNode;
}

/** A browser only stacks the other tabs behind this one, where they would show and take focus. */
function TabPage({ name, children }: TabPageProps): ReactNode {
  const focused = useIsFocused();
  const isOffered = useTabs().some((tab) => tab.name === name);
  return (
    <View className={clsx('flex-1', !focused && 'web:invisible')}>
      <OnlyIf allowed={isOffered}>{children}</OnlyIf>
    </View>
  );
}

/** Android's back button leads from any tab to the Counter, which is the first. */
export function TabsLayout(): ReactNode {
  return (
    <Backdrop>
      <Tabs
        screenOptions={screenOptions}
        screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        <Tabs.Screen name="counter" />
      </Tabs>
    </Backdrop>
  );
}
