import type { Standing } from '@vqc/ui/guest-words';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { tintTones } from '@/components/tone';

interface NoticeProps extends Standing {
  children?: ReactNode;
}

export function Notice({ tone, icon, title, advice, children }: NoticeProps): ReactNode {
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx('rounded-card gap-3 px-4 py-3', tintTones[tone])}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} tone={tone} size={24} />
        <View className="flex-1">
          <Prose strong size="base" tone={tone}>
            {title}
          </Prose>
          {advice !== '' && <Prose>{advice}</Prose>}
        </View>
      </View>
      {children}
    </View>
  );
}
