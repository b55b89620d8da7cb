import { nextCall, peopleOn } from '@vqc/stores/line-list';
import { formatCount } from '@vqc/ui/format';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { Copy } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-colors';
import { useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { useLine, useOpenLine } from '../use-line';
import { announceCall, formatPeople, sizeUp, toastFailure } from '../wording';

interface DockProps {
  children: ReactNode;
}

/** The door's main actions, under the thumb. Whatever comes and goes sits above them. */
export function Dock({ children }: DockProps): ReactNode {
  const colors = useColors();
  const { actions } = useOpenLine();
  const venue = useVenue(({ id, maxCapacity, present, calledPeople, groupSize }) => ({
    id,
    maxCapacity,
    present,
    calledPeople,
    groupSize,
  }));
  const waiting = useLine((line) => line.waiting);
  const { room, group, groupFits, fitting } = nextCall(waiting, venue);
  const [confirming, setConfirming] = useState(false);
  const [onlyFitting, setOnlyFitting] = useState(false);
  const calling = useAction((thoseWhoFit: boolean) => {
    setOnlyFitting(thoseWhoFit);
    return toastFailure(actions.call(thoseWhoFit));
  });

  async function call(thoseWhoFit: boolean): Promise<void> {
    const called = await calling.run(thoseWhoFit);
    if (!called) return;
    setConfirming(false);
    announceCall(called);
  }

  const shortage = room > 0 ? `room for ${formatCount(room)}` : 'no room';
  return (
    <>
      {/* With large text or a short window, this gives way so that the line stays in view. */}
      <View className="shrink">
        <ScrollView contentContainerClassName="gap-2">
          {children}
          {!groupFits && (
            <View role="status" className="flex-row items-center justify-center gap-2">
              <Icon name="warning" tone="wait" size={16} />
              <Copy tone="wait" size="xs" className="shrink">
                {`Next group is ${formatPeople(peopleOn(group))}, ${shortage}`}
              </Copy>
            </View>
          )}
          {fitting.length > 0 && (
            <Button
              label="Call those who fit"
              busy={calling.busy && onlyFitting}
              // A call cannot be taken back, so one that is larger than usual is asked about.
              onPress={() => (fitting.length > group.length ? setConfirming(true) : call(true))}
            />
          )}
        </ScrollView>
      </View>
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          onPress={() => router.push(venuePath(venue.id, 'scan'))}
          className="rounded-control border-live bg-live-soft min-w-20 items-center justify-center gap-0.5 border px-3 active:opacity-70"
        >
          <Icon name="scan" tone="live" size={24} />
          <Copy
            strong
            tone="live"
            maxFontSizeMultiplier={1.3}
            className="web:text-[min(0.875rem,5.6vw)]"
          >
            Scan
          </Copy>
        </Pressable>
        <Pressable
          role="button"
          aria-busy={calling.busy}
          onPress={() => call(false)}
          className="rounded-control bg-action min-h-16 flex-1 items-center justify-center px-2 py-1 active:opacity-70"
        >
          <Copy
            strong
            tone="on-fill"
            size="lg"
            maxFontSizeMultiplier={1.3}
            className="web:text-[min(1.125rem,5.6vw)] text-center"
          >
            Call next group
          </Copy>
          {calling.busy && !onlyFitting && (
            <ActivityIndicator aria-hidden size={16} color={colors['on-fill']} />
          )}
          {!(calling.busy && !onlyFitting) && group.length > 0 && (
            <Copy
              tone="on-fill"
              size="xs"
              maxFontSizeMultiplier={1.3}
              className="web:text-[min(0.75rem,4vw)] text-center"
            >
              {sizeUp(group)}
            </Copy>
          )}
        </Pressable>
      </View>
      <ConfirmSheet
        visible={confirming}
        title="Call all who fit?"
        message={`This calls up to ${formatPeople(Math.max(0, room))} at once, in order, and stops at the first party that does not fit.`}
        confirmLabel="Call them"
        busy={calling.busy}
        onConfirm={() => call(true)}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
