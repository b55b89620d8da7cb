import { formatDelta } from '@vqc/ui/counter-words';
import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useOpenVenue, usePresses } from '@/hooks/use-venue';
import type { CounterTask } from '../sheets';
import { Dial } from './dial';

const TOOL = { width: 62, height: 52 };
const CLEARANCE = 4;

/** The widest circle that stays clear of the tools in the corners. */
function dialSize({ width, height }: Pick<LayoutRectangle, 'width' | 'height'>): number {
  const toTool = Math.hypot(width / 2 - TOOL.width, Math.max(0, height / 2 - TOOL.height));
  return Math.floor(Math.min(width, height, 2 * (toTool - CLEARANCE)));
}

interface FaceProps {
  onTask: (task: CounterTask) => void;
}

/** The circle, with a tool in each corner that it leaves free. Reset is farthest from the thumb. */
export function Face({ onTask }: FaceProps): ReactNode {
  const [size, setSize] = useState<number | null>(null);
  return (
    <View
      className="min-h-[120px] grow"
      onLayout={({ nativeEvent }) => setSize(dialSize(nativeEvent.layout))}
    >
      <View className={clsx('absolute inset-0 items-center justify-center', !size && 'opacity-0')}>
        <Dial size={size || 120} />
      </View>
      <Tool icon="door" label="Doors" corner="top-0 left-0" onPress={() => onTask('doors')} />
      <Tool icon="reset" label="Reset" corner="top-0 right-0" onPress={() => onTask('reset')} />
      <UndoTool />
      <Tool
        icon="edit"
        label="Recount"
        corner="right-0 bottom-0"
        onPress={() => onTask('recount')}
      />
    </View>
  );
}

function UndoTool(): ReactNode {
  const { presses } = useOpenVenue();
  const delta = usePresses(({ last }) => last?.delta);
  return (
    <Tool
      icon="undo"
      label={delta ? `Undo ${formatDelta(delta)}` : 'Undo'}
      corner="bottom-0 left-0"
      disabled={!delta}
      onPress={presses.undo}
    />
  );
}

interface ToolProps {
  icon: IconName;
  label: string;
  corner: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, corner, disabled = false, onPress }: ToolProps): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={TOOL}
      className={clsx(
        'rounded-control border-edge bg-card web:-outline-offset-2! absolute items-center justify-center gap-0.5 border',
        corner,
      )}
    >
      <Icon name={icon} />
      <Prose size="none" tone="quiet" allowFontScaling={false} className="text-[11px]">
        {label}
      </Prose>
    </Touchable>
  );
}
