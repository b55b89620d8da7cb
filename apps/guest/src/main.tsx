import headingFontUrl from '@fontsource/pixelify-sans/files/pixelify-sans-latin-500-normal.woff2';
import type { PageData } from '@vqc/models';
import { type JSX, render } from 'preact';
import { Unreachable } from '@/components/unreachable';
import { startSpeaking } from '@/lib/language';
import { openLine } from '@/lib/open-line';
import { surviveTranslation } from '@/lib/survive-translation';
import { CodeEntry } from '@/routes/line/components/code-entry';
import { LineRoute } from '@/routes/line/route';

/** Every character but the digits, which this face draws ambiguously. */
const HEADING_CHARACTERS = 'U+20-2F, U+3A-FF, U+2013-2026';

const root = document.getElementById('page') as HTMLElement;
const placeholders = [...root.children];
const data: PageData | null = JSON.parse(
  document.getElementById('page-data')?.textContent ?? 'null',
);

/** A guest's phone loads none of the pages that hang at the venue. */
async function findRoute(): Promise<() => JSX.Element> {
  if (data?.page === 'find') return () => <CodeEntry />;
  const key = decodeURIComponent(location.pathname.split('/')[2] ?? '');
  if (data && data.page !== 'join') return (await import('@/routes/signs')).signFor(data, key);
  // The service worker's copy of the page carries no data.
  if (!key) return () => <CodeEntry />;
  const store = openLine(key, data?.line);
  return () => <LineRoute code={key} store={store} />;
}

function show(route: () => JSX.Element, withSigns = false): Promise<void> {
  return startSpeaking(withSigns, () => {
    for (const placeholder of placeholders) placeholder.remove();
    render(route(), root);
  });
}

// iOS 15 was the first to have this. Older browsers keep the sentence that the page came with.
if (CSS.supports('aspect-ratio', '1')) {
  surviveTranslation();
  findRoute()
    .then((route) => show(route, data?.page === 'board' || data?.page === 'poster'))
    .catch(() => show(() => <Unreachable onRetry={() => location.reload()} />));

  // Declared only now, so that it does not share a thin connection with the page itself.
  document.fonts.add(
    new FontFace('Pixelify Sans', `url(${headingFontUrl})`, {
      display: 'swap',
      unicodeRange: HEADING_CHARACTERS,
      weight: '400 700',
    }),
  );
}
