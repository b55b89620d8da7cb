import './page.css';
import copy from '../../assets/fonts/copy.woff2';
import copyAccented from '../../assets/fonts/copy-accented.woff2';
import display from '../../assets/fonts/display.woff2';
import displayAccented from '../../assets/fonts/display-accented.woff2';
import strong from '../../assets/fonts/strong.woff2';
import strongAccented from '../../assets/fonts/strong-accented.woff2';

const files = {
  'JetBrains Mono': { plain: copy, accented: copyAccented },
  'JetBrains Mono Bold': { plain: strong, accented: strongAccented },
  'Pixelify Sans': { plain: display, accented: displayAccented },
};

function addFace(family: string, url: string, unicodeRange: string): void {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap', unicodeRange }));
}

/** Resolves at once: a browser fetches a file once text needs it, and draws in a fallback till then. */
export async function loadFonts(): Promise<void> {
  for (const [family, { plain, accented }] of Object.entries(files)) {
    addFace(family, plain, 'U+20-BF, U+2000-22FF');
    addFace(family, accented, 'U+C0-17F');
  }
}
