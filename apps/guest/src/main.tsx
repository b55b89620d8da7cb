import headingFontUrl from '@fontsource/pixelify-sans/files/pixelify-sans-latin-500-normal.woff2';
import type { PageData } from '@vqc/models';
import { type JSX, render } from 'preact';
import { Unreachable } from '@/components/unreachable';
import { openLine } from '@/lib/open-line';
import { CodeEntry } from '@/routes/line/components/code-entry';
import { LineRoute } from '@/routes/line/route';

/** Every character but the digits, which this face draws ambiguously. */
const HEADING_CHARACTERS = 'U+20-2F, U+3A-FF, U+2013-2026';

/** A guest's phone loads neither the board nor the poster. */
async function routeFor(data: PageData | null, key: string): Promise<JSX.Element> {
  if (data?.page === 'board') {
    const { BoardRoute } = await import('@/routes/board/route');
    return <BoardRoute boardKey={key} sent={data.board} />;
  }
  if (data?.page === 'poster') {
    const { PosterRoute } = await import('@/routes/poster/route');
    return <PosterRoute poster={data.poster} />;
  }
  if (!key) return <CodeEntry />;
  // The service worker's copy of the page carries no data.
  return <LineRoute store={openLine(key, data?.line)} />;
}

const root = document.getElementById('page') as HTMLElement;
const data = JSON.parse(document.getElementById('page-data')?.textContent ?? 'null');
routeFor(data, decodeURIComponent(location.pathname.split('/')[2] ?? ''))
  .catch(() => (
    <Unreachable advice="Part of this page did not load." onRetry={() => location.reload()} />
  ))
  .then((route) => {
    root.replaceChildren();
    render(route, root);
  });

// Declared only now, so that it does not share a thin connection with the page itself.
document.fonts.add(
  new FontFace('Pixelify Sans', `url(${headingFontUrl})`, {
    display: 'swap',
    unicodeRange: HEADING_CHARACTERS,
    weight: '400 700',
  }),
);
