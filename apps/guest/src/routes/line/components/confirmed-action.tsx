import type { Question } from '@vqc/ui/action-wording';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

interface ConfirmedActionProps extends Question {
  onConfirm: () => void;
}

/** A button that asks first, in a sheet. iOS had no `<dialog>` before 15.4. */
export function ConfirmedAction(props: ConfirmedActionProps): JSX.Element {
  const [asking, setAsking] = useState(false);
  const parts = useRef<HTMLDivElement>(null);
  const buttons = (): HTMLButtonElement[] => [...(parts.current?.querySelectorAll('button') ?? [])];
  useLayoutEffect(() => {
    if (asking) parts.current?.querySelectorAll('button')[2]?.focus();
  }, [asking]);

  function close(): void {
    setAsking(false);
    buttons()[0]?.focus();
  }

  function keepFocusInside(event: KeyboardEvent): void {
    if (event.key === 'Escape') close();
    if (event.key !== 'Tab') return;
    const [, confirm, cancel] = buttons();
    event.preventDefault();
    (event.target === confirm ? cancel : confirm)?.focus();
  }

  return (
    <div ref={parts}>
      <Button look={props.danger ? 'bare' : 'plain'} onClick={() => setAsking(true)}>
        {props.label}
      </Button>
      {asking && (
        <div
          aria-label={props.title}
          aria-modal
          class="bg-scrim fixed inset-0 z-1 flex overflow-auto p-3"
          onKeyDown={keepFocusInside}
          role="dialog"
          tabIndex={-1}
        >
          <div class="panel text-ink mx-auto mt-auto flex w-full max-w-110 flex-col gap-3 p-4">
            <h2 class="font-display text-[min(1.875rem,9vw)]/tight">{props.title}</h2>
            <p class="text-quiet mb-2">{props.advice}</p>
            {props.problem && (
              <Notice advice="" icon="warning" role="alert" title={props.problem} tone="stop" />
            )}
            <Button
              busy={props.busy}
              look={props.danger ? 'danger' : 'main'}
              onClick={props.onConfirm}
            >
              {props.confirmLabel}
            </Button>
            <Button onClick={close}>{props.cancelLabel}</Button>
          </div>
        </div>
      )}
    </div>
  );
}
