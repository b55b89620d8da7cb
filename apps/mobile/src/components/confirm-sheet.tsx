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
  /** How the confirmed action is going. After a failure the sheet stays open for another try. */
  progress?: { busy: boolean; error?: { message: string } | null };
  onConfirm: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  progress,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {message && <Prose tone="quiet">{message}</Prose>}
      {children}
      {progress?.error && <Banner tone="stop" message={progress.error.message} />}
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={progress?.busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
