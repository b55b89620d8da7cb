import './page.css';
import copy from '../../assets/fonts/copy.woff2';
import display from '../../assets/fonts/display.woff2';
import strong from '../../assets/fonts/strong.woff2';

const files = { 'JetBrains Mono': copy, 'JetBrains Mono Bold': strong, 'Pixelify Sans': display };

/** Resolves at once: a browser draws text in a fallback face until a font arrives. */
export async function loadFonts(): Promise<void> {
  for (const [family, url] of Object.entries(files)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
  }
}
