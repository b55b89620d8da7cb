import { chooseLanguage, directionOf, type Language } from '@vqc/rules';
import {
  createWords,
  hasPixelFace,
  LANGUAGE_STORAGE_KEY,
  type Messages,
  type Words,
} from '@vqc/ui/guest-words';

/** Set before anything is drawn, and the whole page is drawn again when they change. */
export let words: Words;
export let signs: Messages<'signs'>;

const root = document.documentElement;
let wanted: Language;
let showing: { withSigns: boolean; draw: () => void };

/** The page names one file of messages, and the others lie beside it. */
async function load<Section extends 'line' | 'signs'>(
  section: Section,
  language: Language,
): Promise<Messages<Section>> {
  const { src } = document.getElementById('words') as HTMLScriptElement;
  return (await import(/* @vite-ignore */ `${new URL(`../${section}/${language}.js`, src)}`))
    .default;
}

async function speak(language: Language): Promise<void> {
  wanted = language;
  const loaded = await Promise.all([
    load('line', language),
    showing.withSigns && load('signs', language),
  ]);
  if (wanted !== language) return;
  words = createWords(language, loaded[0], navigator.languages);
  signs = loaded[1] || signs;
  root.lang = language;
  root.dir = directionOf(language);
  root.classList.toggle('plain-headings', !hasPixelFace(language));
  showing.draw();
}

/** Merely naming localStorage throws where site data is blocked. */
function remembered(language?: Language): string | null {
  try {
    if (language) localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
    return localStorage.getItem(LANGUAGE_STORAGE_KEY);
  } catch {
    return null;
  }
}

/** Draws first in the language that came with the page, since another may take a while to load. */
export async function startSpeaking(withSigns: boolean, draw: () => void): Promise<void> {
  showing = { withSigns, draw };
  await speak(chooseLanguage([root.lang]));
  const asked = new URLSearchParams(location.search).get('lang');
  speak(chooseLanguage([asked, remembered(), ...navigator.languages])).catch(draw);
}

export function pickLanguage(language: Language): void {
  remembered(language);
  speak(language).catch(showing.draw);
}
