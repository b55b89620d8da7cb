import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { tintTones } from '@/components/tone';
import { useDoorParties } from '../use-door-parties';
import { TicketChips } from './ticket-chips';

export function DoorParties(): ReactNode {
  return useDoorParties().map(({ label, tone, icon, tickets }) => (
    <View
      key={label}
      role="group"
      aria-label={label}
      aria-live="polite"
      className={clsx('rounded-card gap-2 border p-3', tintTones[tone])}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} tone={tone} />
        <Prose strong className="shrink">
          {label}
        </Prose>
      </View>
      <TicketChips tickets={tickets} atFirst={6} />
    </View>
  ));
}
