import type { Display } from '@vqc/models';
import { reachOf } from '@vqc/rules';
import { formatCount, formatTime } from '@vqc/ui/format';
import { reachWarning } from '@vqc/ui/reach-words';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from '@/components/icon';
import { Mark } from '@/components/mark';
import { Masthead, Page } from '@/components/page';
import { QrCode } from '@/components/qr-code';
import { useTitle } from '@/hooks/use-title';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { typingAddress } from '@/lib/typing-address';
import { useDisplay } from './use-display';

const SIGNS = {
  open: { words: 'Come in', icon: 'check', surface: 'bg-admit text-on-fill' },
  full: { words: 'Please wait', icon: 'pause', surface: 'bg-stop text-on-fill' },
  unknown: { words: 'Ask at the door', icon: 'offline', surface: 'bg-chosen text-ink' },
} as const;

interface DisplayRouteProps {
  code: string;
}

export function DisplayRoute({ code }: DisplayRouteProps): JSX.Element {
  const { display, live, heardAt, refusal } = useDisplay(code);
  useWakeLock(!refusal);
  useTitle(display ? `Inside · ${display.name}` : 'Display');
  if (display) return <Sign display={display} staleSince={live ? null : heardAt} />;
  return (
    <Page>
      {refusal === 'removed' && (
        <Masthead advice="Make a new display pass on the Staff screen." title="Access removed" />
      )}
      {refusal === 'no-storage' && (
        <Masthead
          advice="Let this site store data in the browser's settings, then reload. The pass is still unused."
          title="This browser cannot keep the pass"
        />
      )}
      {refusal && typeof refusal === 'object' && (
        <Masthead advice={refusal.message} title="This pass cannot be used" />
      )}
      {!refusal && live === false && (
        <Masthead advice="The count shows as soon as the server answers." title="No connection" />
      )}
      {!refusal && live !== false && <Masthead title="Connecting" />}
    </Page>
  );
}

interface SignProps {
  display: Display;
  /** When the figures were last known to be right, if they no longer are. */
  staleSince: number | null;
}

/** Sized in ems of the screen, so that a tablet and a television show the same picture. */
function Sign({ display, staleSince }: SignProps): JSX.Element {
  const { name, present, maxCapacity, hasRoom, joinUrl, joinCode } = display;
  const isLive = staleSince === null;
  const known = hasRoom ? SIGNS.open : SIGNS.full;
  const sign = isLive ? known : SIGNS.unknown;
  return (
    <main
      dir="ltr"
      lang="en"
      class="flex min-h-screen flex-col gap-[1em] p-[1.25em] text-[max(.75rem,2.25vmin)]"
    >
      <header class="flex flex-wrap items-center gap-[.75em]">
        <Mark size="size-[2.5em]" />
        <h1 class="line-clamp-2 min-w-0 flex-1 basis-[6em] text-[1.75em]/tight">
          <bdi>{name}</bdi>
        </h1>
        <p
          class={clsx(
            'rounded-control px-[.75em] py-[.4em] font-bold',
            isLive ? 'bg-live-soft text-live' : 'bg-wait-soft text-wait',
          )}
        >
          {isLive ? 'Live' : `Not live since ${formatTime(staleSince)}`}
        </p>
      </header>
      <div class="flex grow flex-col gap-[1em] text-center landscape:flex-row">
        <div class="flex min-w-0 flex-1 flex-col gap-[1em]">
          <p
            class={clsx(
              'rounded-card flex grow-2 flex-col items-center justify-center gap-[.5em] p-[1em]',
              sign.surface,
            )}
            role="status"
          >
            <Icon name={sign.icon} size="size-[5em]" />
            <b class="text-[max(3.5em,min(9vw,18vh))]/none">{sign.words}</b>
          </p>
          <p class="panel flex grow flex-col justify-center gap-[.5em] p-[1em]">
            <b class={clsx('text-[max(4.5em,20vmin)]/none', isLive ? 'text-live' : 'text-quiet')}>
              {formatCount(present)}
            </b>{' '}
            <span class="text-quiet text-[1.75em]/tight">{`inside, of ${formatCount(maxCapacity)}`}</span>
          </p>
        </div>
        {isLive && joinUrl && (
          <section class="panel flex flex-col items-center justify-center gap-[.5em] p-[1.25em] landscape:w-[20em]">
            <h2 class="font-display text-[1.75em]/tight">Scan to join</h2>
            <div class="w-[16em] max-w-full">
              <QrCode label="QR code to join the line" value={joinUrl} />
            </div>
            <p class="text-quiet">
              or type <b class="text-ink text-[1.25em]">{joinCode}</b> at {typingAddress(joinUrl)}
            </p>
            {reachOf(joinUrl) !== 'public' && (
              <p class="text-wait text-[.8em]">{reachWarning(joinUrl)}</p>
            )}
          </section>
        )}
      </div>
    </main>
  );
}
