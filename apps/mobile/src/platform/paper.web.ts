import './paper.css';
import { palettes } from '@vqc/ui/palette';

// Paper is white, whatever the screen's theme.
const inks = Object.entries({ ...palettes.light, card: '#fff' }).map(
  ([name, hex]) => `--${name}:${hex}`,
);
const sheet = new CSSStyleSheet({ media: 'print' });
sheet.replaceSync(`:root:has(.paper){${inks.join(';')};color-scheme:light}`);
document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];

export const printReport: (() => void) | null = () => window.print();
