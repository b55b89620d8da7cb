import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/icon';
import { CHARACTER_WIDTH, Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useOpenVenue } from '@/hooks/use-venue';
import { useTextScale } from '@/platform/text-scale';
import { useTabs } from './use-tabs';

const LABEL_SIZE = 10;
const PILL_WIDTH = 480;
/** The margins, border and padding of the pill, and the least space around each label. */
const [PILL_EDGES, TAB_EDGES] = [26, 10];

/** Labels follow the reader's text size for as long as all of them fit. */
function useLabelSize(labels: string[]): number {
  const scale = useTextScale();
  const width = Math.min(useWindowDimensions().width, PILL_WIDTH * scale);
  const room = width - PILL_EDGES - labels.length * TAB_EDGES;
  return Math.min(LABEL_SIZE * scale, room / (labels.join('').length * CHARACTER_WIDTH));
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { id } = useOpenVenue();
  const current = state.routes[state.index]?.name;
  const shown = useTabs();
  const fontSize = useLabelSize(shown.map(({ label }) => label));
  return (
    <View role="navigation" className="items-center px-2 pt-1 pb-2">
      <View
        role="tablist"
        className="border-edge bg-card w-full flex-row rounded-full border p-1"
        style={{ maxWidth: (PILL_WIDTH * fontSize) / LABEL_SIZE }}
      >
        {shown.map(({ name, label, icon }) => {
          const chosen = name === current;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={chosen}
              onPress={() => navigation.navigate(name, { id })}
              className={clsx(
                'min-h-13 min-w-12 grow items-center justify-center gap-0.5 rounded-full px-1',
                chosen && 'bg-chosen',
              )}
            >
              <Icon name={icon} tone={chosen ? 'action' : 'quiet'} size={22} />
              <Prose
                strong
                size="none"
                tone={chosen ? 'ink' : 'quiet'}
                allowFontScaling={false}
                style={{ fontSize }}
              >
                {label}
              </Prose>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
