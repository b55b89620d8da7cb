import type { Poster } from '@vqc/models';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Button } from '@/components/button';
import { LanguagePicker } from '@/components/language-picker';
import { Mark } from '@/components/mark';
import { Masthead, Page } from '@/components/page';
import { QrCode } from '@/components/qr-code';
import { useTitle } from '@/hooks/use-title';
import { signs } from '@/lib/language';
import { reachAdvice } from '@/lib/reach-advice';
import { typingAddress } from '@/lib/typing-address';

const STEPS = ['scan', 'relax', 'walkIn'] as const;
const LONG_NAME = 22;
const LONG_HEADING = 13;

interface PosterRouteProps {
  poster: Poster | null;
}

/** On the sheet, the unit of spacing is a hundredth of its width. */
export function PosterRoute({ poster }: PosterRouteProps): JSX.Element {
  useTitle(poster ? signs.posterFor({ venue: poster.name }) : signs.noPoster());
  if (!poster) {
    return (
      <Page>
        <Masthead advice={signs.noPosterAdvice()} title={signs.noPoster()} />
      </Page>
    );
  }

  const { name, joinCode, joinUrl } = poster;
  const heading = signs.joinTheLine();
  const warning = reachAdvice(joinUrl);
  return (
    <main class="mx-auto flex max-w-170 flex-col gap-4 p-4 print:block print:max-w-none print:p-0">
      <div class="flex flex-col gap-3 print:hidden">
        <Button icon="print" look="main" onClick={() => print()}>
          {signs.print()}
        </Button>
        <LanguagePicker />
      </div>
      <article class="poster text-[length:--spacing(2.4)]/snug mx-auto flex min-h-138 w-100 flex-col items-center justify-between gap-1 rounded-[1.6em] border-[.28em] border-black bg-white p-4 text-center text-black">
        <header class="flex w-full flex-col items-center gap-1">
          <p
            class={clsx(
              'w-full font-bold',
              name.length > LONG_NAME ? 'text-[1.2em]' : 'text-[1.8em]',
            )}
            dir="auto"
          >
            {name}
          </p>
          <h1
            class={clsx(
              'font-display flex items-center gap-3',
              heading.length > LONG_HEADING ? 'text-[2.5em]/none' : 'text-[3.75em]/none',
            )}
          >
            <Mark size="size-10 shrink-0" />
            {heading}
          </h1>
          <p class="text-[1.2em]">{signs.nothingAsked()}</p>
        </header>
        {warning && (
          <p class="border-[.2em] p-1 font-bold" dir="auto" role="status">
            {warning}
          </p>
        )}
        <div class={warning ? 'w-46' : 'w-60'}>
          <QrCode label={signs.joinQr()} value={joinUrl} />
        </div>
        <ol class="grid w-full grid-cols-3 gap-3 text-start">
          {STEPS.map((step, index) => (
            <li class="border-t-[.2em] pt-1" key={step}>
              <b class="font-display block text-[1.5em]">{`${index + 1} ${signs[step]()}`}</b>
              {signs[`${step}Advice`]()}
            </li>
          ))}
        </ol>
        <footer class="w-full">
          <p>{signs.typeAt({ address: typingAddress(joinUrl) })}</p>
          <p
            class="font-strong text-[2.9em]/tight font-bold tracking-[0.2em]"
            dir="ltr"
            translate={false}
          >
            {joinCode}
          </p>
          <p>{signs.noPhone()}</p>
        </footer>
      </article>
    </main>
  );
}
