import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prose } from '@/components/text';

interface StaffRowProps {
  title: string;
  detail: string;
  /** Its buttons. */
  children: ReactNode;
}

/** A member, an invite or a pass. */
export function StaffRow({ title, detail, children }: StaffRowProps): ReactNode {
  return (
    <View className="border-edge gap-2 border-t pt-3">
      <View className="gap-0.5">
        <Prose selectable strong>
          {title}
        </Prose>
        <Prose tone="quiet" size="xs">
          {detail}
        </Prose>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
