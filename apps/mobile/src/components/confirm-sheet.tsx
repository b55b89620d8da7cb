import type { ReactNode } from 'react';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Prose } from './text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. The sheet stays open for another. */
  error?: string;
  onConfirm: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {message && <Prose tone="quiet">{message}</Prose>}
      {children}
      {error && <Banner tone="stop" message={error} />}
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
