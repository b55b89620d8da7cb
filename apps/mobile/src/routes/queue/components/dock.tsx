import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/icon';
import { BAR_GROWTH, Prose, TextGrowth } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { useCall, useNextCall } from '../use-call';
import { formatShortage, sizeUp } from '../wording';

interface DockProps {
  /** The call button itself says when the group does not fit, as nothing above it does. */
  warns: boolean;
  children: ReactNode;
}

/** The door's main actions, under the thumb. Whatever comes and goes sits above them. */
export function Dock({ warns, children }: DockProps): ReactNode {
  const colors = useColors();
  const id = useVenue((venue) => venue.id);
  const next = useNextCall();
  const { busy, call } = useCall(false);

  return (
    <TextGrowth value={BAR_GROWTH}>
      {children}
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          onPress={() => router.push(venuePath(id, 'scan'))}
          className="rounded-control border-live bg-live-soft min-w-18 items-center justify-center gap-0.5 border px-3 active:opacity-70"
        >
          <Icon name="scan" tone="live" size={24} />
          <Prose strong tone="live">
            Scan
          </Prose>
        </Pressable>
        <Pressable
          role="button"
          aria-busy={busy}
          onPress={call}
          className="rounded-control bg-action min-h-16 flex-1 items-center justify-center px-1 py-1 active:opacity-70"
        >
          <Prose
            strong
            tone="on-fill"
            size="lg"
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            Call next group
          </Prose>
          {busy && <ActivityIndicator aria-hidden size={16} color={colors['on-fill']} />}
          {!busy && next.group.length > 0 && (
            <Prose tone="on-fill" size="xs" className="text-center">
              {warns && !next.groupFits ? formatShortage(next) : sizeUp(next.group)}
            </Prose>
          )}
        </Pressable>
      </View>
    </TextGrowth>
  );
}
