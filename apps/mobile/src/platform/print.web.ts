import type { SharePage } from './print';

const ON_PAPER_ALONE = `
  @media screen { #printout { display: none } }
  @media print {
    html, body { height: auto; overflow: visible; background: none; color-scheme: light !important }
    body > :not(#printout) { display: none !important }
  }`;

function putAway(): void {
  document.getElementById('printout')?.remove();
}

/**
 * Puts a document on paper in place of the app. A frame will not do, since Chrome on Android prints the
 * page around it. A shadow root keeps the document's styles and the app's apart.
 */
function layOut(html: string): ShadowRoot {
  putAway();
  const printout = document.body.appendChild(document.createElement('div'));
  printout.id = 'printout';
  const shadow = printout.attachShadow({ mode: 'open' });
  shadow.append(new DOMParser().parseFromString(html, 'text/html').documentElement);
  // `@page` counts only outside a shadow root.
  const pageRules = [...shadow.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSPageRule)
    .map((rule) => rule.cssText);
  printout.appendChild(document.createElement('style')).append(ON_PAPER_ALONE, ...pageRules);
  // Android fires `afterprint` at once, and lays the page out anew for each choice in its dialog.
  addEventListener('pointerdown', putAway, { capture: true, once: true });
  return shadow;
}

export async function printPage(html: string): Promise<void> {
  const pictures = [...layOut(html).querySelectorAll('img')];
  await Promise.all(pictures.map((picture) => picture.decode()));
  print();
}

/** Until the returned function is called, the browser's own Print command prints this document. */
export function offerToPrint(page: () => string): () => void {
  const onPaper = matchMedia('print');
  const offer = new AbortController();
  addEventListener('beforeprint', () => layOut(page()), offer);
  onPaper.addEventListener('change', ({ matches }) => matches && layOut(page()), offer);
  return () => {
    offer.abort();
    putAway();
  };
}

/** A browser's print dialog saves a PDF itself. */
export const sharePage: SharePage | null = null;
