import type { IconName } from '@vqc/ui/icons';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { RowText } from './row-text';
import { Touchable } from './touchable';

interface LinkRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A row in a card that leads to another screen or a sheet. */
export function LinkRow({ label, hint, icon, onPress }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="min-h-12 flex-row items-center gap-3">
      {icon && <Icon name={icon} tone="quiet" size={22} />}
      <RowText label={label} hint={hint} />
      <Icon name="forward" tone="live" size={16} />
    </Touchable>
  );
}
