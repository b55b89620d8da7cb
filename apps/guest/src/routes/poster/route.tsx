import type { Poster } from '@vqc/models';
import type { JSX } from 'preact';
import { Button } from '@/components/button';
import { Mark } from '@/components/mark';
import { Masthead, Page } from '@/components/page';
import { QrCode } from '@/components/qr-code';
import { useTitle } from '@/hooks/use-title';
import { typingAddress } from '@/lib/typing-address';

const STEPS = [
  ['Scan', 'Point your camera at the code and tap Join line.'],
  ['Relax', 'Wait anywhere, and watch your place move up.'],
  ['Walk in', 'When your screen turns green, show it here.'],
];
const LONG_NAME = 22;

interface PosterRouteProps {
  poster: Poster | null;
}

/** Sized in shares of the sheet's width, to fit inside both A4's width and Letter's height. */
export function PosterRoute({ poster }: PosterRouteProps): JSX.Element {
  useTitle(poster ? `Poster for ${poster.name}` : 'Poster');
  if (!poster) {
    return (
      <Page>
        <Masthead
          advice="The join code may have been changed. Open the poster again from the app’s Queue tab."
          title="No poster has this code"
        />
      </Page>
    );
  }

  const { name, joinCode, joinUrl } = poster;
  return (
    <main class="mx-auto flex max-w-170 flex-col gap-4 p-4 print:block print:w-[180mm] print:max-w-none print:p-0">
      <div class="print:hidden">
        <Button icon="print" look="main" onClick={() => print()}>
          Print on A4 or Letter
        </Button>
      </div>
      <div class="@container">
        <article class="flex aspect-[180/248] flex-col items-center justify-between rounded-[4cqw] border-[0.7cqw] border-black bg-white p-[5cqw] text-center text-[2.5cqw]/snug text-black">
          <header class="flex w-full flex-col items-center gap-[1.5cqw]">
            <p
              class={
                name.length > LONG_NAME ? 'w-full text-[3cqw] font-bold' : 'text-[4.5cqw] font-bold'
              }
              dir="auto"
            >
              {name}
            </p>
            <h1 class="font-display text-[10cqw]/none flex items-center gap-[3cqw]">
              <Mark size="size-[11cqw]" />
              Join the line
            </h1>
            <p class="text-[3cqw]">No app. No name. No phone number.</p>
          </header>
          <div class="w-[62cqw]">
            <QrCode label="QR code to join the line" value={joinUrl} />
          </div>
          <ol class="grid grid-cols-3 gap-[4cqw] text-left">
            {STEPS.map(([step, how], index) => (
              <li class="border-t-[0.5cqw] pt-[1.5cqw]" key={step}>
                <b class="font-display block text-[4.5cqw]">
                  {index + 1} {step}
                </b>
                {how}
              </li>
            ))}
          </ol>
          <footer class="w-full pt-[3cqw]">
            <p>
              No camera? Open <b>{typingAddress(joinUrl)}</b> and type
            </p>
            <p class="text-[7cqw]/tight font-bold tracking-[0.2em]">{joinCode}</p>
            <p>No phone? Ask at the entrance for a ticket.</p>
          </footer>
        </article>
      </div>
    </main>
  );
}
