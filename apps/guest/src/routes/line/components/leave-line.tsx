import { guestWords } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { useRef } from 'preact/hooks';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

interface LeaveLineProps {
  busy: boolean;
  problem?: string;
  onLeave: () => void;
}

export function LeaveLine({ busy, problem, onLeave }: LeaveLineProps): JSX.Element {
  const sheet = useRef<HTMLDialogElement>(null);
  return (
    <>
      <Button look="bare" onClick={() => sheet.current?.showModal()}>
        {guestWords.leave}
      </Button>
      <dialog
        aria-labelledby="leave-title"
        class="rounded-t-sheet border-edge bg-card text-ink backdrop:bg-scrim md:rounded-sheet mx-auto mt-auto w-full max-w-110 flex-col gap-3 border p-5 pb-8 open:flex md:mb-auto md:pb-5"
        ref={sheet}
      >
        <h2 class="font-display text-[min(1.875rem,10vw)]/tight" id="leave-title">
          {guestWords.leaveTitle}
        </h2>
        <p class="text-quiet mb-2">{guestWords.leaveWarning}</p>
        {problem && (
          <Notice
            advice={guestWords.stillInLine}
            icon="warning"
            role="alert"
            title={problem}
            tone="stop"
          />
        )}
        <Button busy={busy} icon="leave" look="danger" onClick={onLeave}>
          {guestWords.leaveConfirm}
        </Button>
        {/* Last, where “Leave line” was, so that a double tap gives up nothing. */}
        <Button autofocus onClick={() => sheet.current?.close()}>
          {guestWords.stay}
        </Button>
      </dialog>
    </>
  );
}
