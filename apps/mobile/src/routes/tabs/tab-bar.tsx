import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { useVenue } from '@/hooks/use-venue';
import { pressOnSpace } from '@/platform/space-key';

const tabs: { name: string; label: string; icon: IconName; adminOnly?: boolean }[] = [
  { name: 'counter', label: 'Counter', icon: 'counter' },
  { name: 'queue', label: 'Queue', icon: 'queue' },
  { name: 'analytics', label: 'Analytics', icon: 'chart' },
  { name: 'staff', label: 'Staff', icon: 'staff', adminOnly: true },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const [id, isAdmin] = useVenue((venue) => [venue.id, venue.role === 'admin'] as const);
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" className="items-center px-2 pt-1 pb-2">
      <View
        role="tablist"
        className="border-edge bg-card w-full max-w-[480px] flex-row rounded-full border p-1"
      >
        {tabs
          .filter(({ adminOnly }) => isAdmin || !adminOnly)
          .map(({ name, label, icon }) => {
            const chosen = name === current;
            const open = (): void => navigation.navigate(name, { id });
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={chosen}
                onPress={open}
                {...pressOnSpace(open)}
                className={clsx(
                  'h-13 min-w-12 grow items-center justify-center gap-0.5 rounded-full px-1 active:opacity-70',
                  chosen && 'bg-chosen',
                )}
              >
                <Icon name={icon} tone={chosen ? 'action' : 'quiet'} size={22} />
                {/* As in the systems' own tab bars, five labels keep their size so that they fit. */}
                <Text
                  allowFontScaling={false}
                  className={clsx('font-strong text-[10px]', chosen ? 'text-ink' : 'text-quiet')}
                >
                  {label}
                </Text>
              </Pressable>
            );
          })}
      </View>
    </View>
  );
}
