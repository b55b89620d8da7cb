import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/hooks/use-colors';
import { useVenue } from '@/hooks/use-venue';
import { useCall, useNextCall } from '../use-call';
import { formatShortage, sizeUp } from '../wording';

interface CallButtonProps {
  /** The button itself says when the group does not fit, as nothing above it does. */
  warns: boolean;
}

export function CallButton({ warns }: CallButtonProps): ReactNode {
  const colors = useColors();
  const held = useVenue((venue) => venue.held);
  const next = useNextCall();
  const { busy, run: call } = useCall(false);
  const group = warns && !next.groupFits ? formatShortage(next) : sizeUp(next.group);

  return (
    <Touchable
      aria-busy={busy}
      disabled={held}
      onPress={call}
      className="rounded-control bg-action min-h-16 flex-1 items-center justify-center px-1 py-1"
    >
      <Prose strong tone="on-fill" size="lg" maxFontSizeMultiplier={1.2} className="text-center">
        Call next group
      </Prose>
      {busy && <ActivityIndicator aria-hidden size={16} color={colors['on-fill']} />}
      {!busy && (held || next.group.length > 0) && (
        <Prose tone="on-fill" size="xs" className="text-center">
          {held ? 'On hold' : group}
        </Prose>
      )}
    </Touchable>
  );
}
