import type { Board } from '@vqc/models';
import { describeFreshness, lineFacts } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { Freshness } from '@/components/freshness';
import { Mark } from '@/components/mark';
import { Masthead, Page } from '@/components/page';
import { QrCode } from '@/components/qr-code';
import { useBoard } from '@/hooks/use-board';
import { useTitle } from '@/hooks/use-title';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { typingAddress } from '@/lib/typing-address';
import { CalledGroups } from './components/called-groups';

interface BoardRouteProps {
  boardKey: string;
  sent: Board | null;
}

/** Sized in ems of the screen, so that a tablet and a television show the same picture. */
export function BoardRoute({ boardKey, sent }: BoardRouteProps): JSX.Element {
  const { board, contact, heardAt, now } = useBoard(boardKey, sent);
  useWakeLock(board !== null);
  useTitle(board ? `Now calling · ${board.name}` : 'Now calling');
  if (!board) {
    return (
      <Page>
        <Masthead
          advice="Open the board again from the app’s Queue tab."
          title="No board has this address"
        />
      </Page>
    );
  }

  return (
    <main class="flex min-h-dvh flex-col gap-[1em] p-[1.25em] text-[max(min(.875rem,5vmin),min(2.25vmin,1.5vmax))]">
      <header class="flex flex-wrap items-center gap-[.75em]">
        <Mark size="size-[2.5em]" />
        <h1 class="font-display line-clamp-2 min-w-0 flex-1 basis-[6em] text-[min(2em,8vw)]/tight">
          <bdi>{board.name}</bdi>
        </h1>
        <Freshness {...describeFreshness(contact, heardAt, now)} />
      </header>
      <div class="flex grow flex-col gap-[1em] landscape:flex-row">
        <div class="flex min-w-0 flex-1 flex-col gap-[1em]">
          <CalledGroups groups={board.called} now={now} />
        </div>
        <section class="panel flex flex-wrap content-evenly items-center justify-evenly gap-[1em] p-[1.25em] text-center landscape:w-[20em]">
          <div class="flex w-[16em] max-w-full flex-col gap-[.5em]">
            <h2 class="font-display text-[1.75em]/tight">Scan to join</h2>
            <QrCode label="QR code to join the line" value={board.joinUrl} />
            <p class="text-quiet text-[.8em]">
              or type <b class="text-ink text-[1.25em]">{board.joinCode}</b> at{' '}
              {typingAddress(board.joinUrl)}
            </p>
          </div>
          <div class="flex w-[16em] max-w-full flex-col gap-[.75em]">
            {lineFacts(board).map(({ label, value }) => (
              <p key={label}>
                <span class="text-quiet block text-[.8em] tracking-widest uppercase">{label}</span>{' '}
                <b class="text-live block text-[2.25em]/tight">{value}</b>
              </p>
            ))}
            {board.refusal && <p class="text-wait font-bold">{board.refusal.message}</p>}
          </div>
        </section>
      </div>
    </main>
  );
}
