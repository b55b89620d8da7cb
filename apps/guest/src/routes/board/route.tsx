import type { Board } from '@vqc/models';
import { describeProblem, joinNotices, lineFacts } from '@vqc/ui/join-wording';
import { describeFreshness } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { Freshness } from '@/components/freshness';
import { LanguagePicker } from '@/components/language-picker';
import { Mark } from '@/components/mark';
import { Masthead, Page } from '@/components/page';
import { QrCode } from '@/components/qr-code';
import { useTitle } from '@/hooks/use-title';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { signs, words } from '@/lib/language';
import { reachAdvice } from '@/lib/reach-advice';
import { typingAddress } from '@/lib/typing-address';
import { Banner } from './components/banner';
import { CalledGroups } from './components/called-groups';
import { useBoard } from './use-board';

interface BoardRouteProps {
  boardKey: string;
  sent: Board | null;
}

/** Sized in ems of the screen, so that a tablet and a television show the same picture. */
export function BoardRoute({ boardKey, sent }: BoardRouteProps): JSX.Element {
  const { board, contact, heardAt, now, clockOffsetMs } = useBoard(boardKey, sent);
  useWakeLock(board !== null);
  useTitle(board ? `${signs.nowCalling()} · ${board.name}` : signs.noBoard());
  if (!board) {
    return (
      <Page>
        <Masthead advice={signs.noBoardAdvice()} title={signs.noBoard()} />
      </Page>
    );
  }

  const { facts, footnote } = lineFacts(words, board, clockOffsetMs);
  // A refusal concerns only newcomers, so it stands beside the QR.
  const line = { ...board, refusal: null };
  return (
    <main class="flex min-h-full flex-col gap-[1em] p-[1.25em] text-[max(min(.875rem,5vmin),min(2.25vmin,1.5vmax))]">
      <header class="flex flex-wrap items-center gap-[.75em]">
        <Mark size="size-[2.5em]" />
        <h1 class="line-clamp-2 min-w-0 flex-1 basis-[6em] text-[min(1.75em,7vw)]/tight">
          <bdi>{board.name}</bdi>
        </h1>
        <Freshness {...describeFreshness(words, contact, heardAt, now)} />
        <LanguagePicker />
      </header>
      <div class="flex grow flex-col gap-[1em] landscape:flex-row">
        <div class="flex min-w-0 flex-1 flex-col gap-[1em]">
          {joinNotices(words, { line, contact }).map((notice) => (
            <Banner key={notice.icon} {...notice} />
          ))}
          <CalledGroups board={board} now={now} stale={contact === 'offline'} />
        </div>
        <section class="panel flex flex-wrap content-evenly items-center justify-evenly gap-[.5em] p-[1em] text-center landscape:w-[22em]">
          <div class="flex w-[19em] max-w-full flex-col items-center gap-[.5em]">
            <h2 class="font-display text-[1.5em]/tight">{signs.scanToJoin()}</h2>
            <div class="w-[15em] max-w-full">
              <QrCode label={signs.joinQr()} value={board.joinUrl} />
            </div>
            <p class="text-quiet max-w-full text-[.8em]">
              {signs.typeAt({ address: typingAddress(board.joinUrl) })}{' '}
              <b class="text-ink text-[1.25em]" dir="ltr" translate={false}>
                {board.joinCode}
              </b>
            </p>
            <p class="text-wait text-[.7em]/tight font-bold empty:hidden" dir="auto" role="status">
              {reachAdvice(board.joinUrl)}
            </p>
          </div>
          <div class="flex w-[19em] max-w-full flex-wrap justify-evenly gap-x-[1em] gap-y-[.25em]">
            {facts.map(({ label, value }) => (
              <p key={label}>
                <span class="text-quiet block text-[.8em] uppercase">{label}</span>{' '}
                <b class="text-live block text-[1.75em]/tight">{value}</b>
              </p>
            ))}
            {footnote && <p class="text-quiet w-full text-[.7em]">{footnote}</p>}
            {board.refusal && (
              <p class="text-wait w-full font-bold">
                {describeProblem(words, board.refusal, board)}
              </p>
            )}
          </div>
        </section>
      </div>
    </main>
  );
}
