import { MINUTE_MS } from '@vqc/models/limits';
import type { Language } from '@vqc/rules';
import type { GuestIconName } from './guest-icons';
import type english from './messages/en.json';

type Catalogue = typeof english;

/** A section of the catalogue, compiled. */
export type Messages<Section extends keyof Catalogue> = Record<
  keyof Catalogue[Section],
  (values?: Record<string, string | number>) => string
>;

interface Formats {
  lang: Language;
  number: (value: number) => string;
  /** `45 min`, `2 h`, `2 h 5 min` */
  duration: (minutes: number) => string;
  /** What the device's own clock will read at an instant of the server's, however wrong it is. */
  clockTime: (at: string, clockOffsetMs: number) => string;
}

/** All that is needed to speak to a guest in one language. */
export type Words = Messages<'line'> & Formats;

/** Something to tell a guest, and what they should do about it. */
export interface Standing {
  tone: 'live' | 'admit' | 'wait' | 'stop';
  icon: GuestIconName;
  title: string;
  advice: string;
}

export interface Fact {
  label: string;
  value: string;
}

export const LANGUAGE_STORAGE_KEY = 'vqc.language';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  tr: 'Türkçe',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
};

/** The pixel face has the letters of Western Europe alone. */
export function hasPixelFace(language: Language): boolean {
  return /en|es|fr|de|it|pt|nl|sv/.test(language);
}

/** The device's locales choose between one language's habits, such as `23:40` and `11:40 PM`. */
export function createWords<Compiled extends Messages<'line'>>(
  lang: Language,
  messages: Compiled,
  deviceLocales: readonly string[],
): Compiled & Formats {
  // English also serves those whose own language is missing, and most of them count 24 hours.
  const [locale = lang === 'en' ? 'en-GB' : lang] =
    new RegExp(`\\b${lang}-[A-Z]{2}\\b`).exec(deviceLocales.join()) ?? [];
  // The digits of ticket numbers and countdowns, which staff and the board show too.
  const digits = { numberingSystem: 'latn' };
  const numbers = new Intl.NumberFormat(locale, digits);
  const times = new Intl.DateTimeFormat(locale, { ...digits, hour: 'numeric', minute: '2-digit' });
  return {
    ...messages,
    lang,
    number: (value) => numbers.format(value),
    duration: (minutes) =>
      [
        minutes >= 60 && messages.hours({ count: Math.floor(minutes / 60) }),
        minutes % 60 > 0 && messages.minutes({ count: minutes % 60 }),
      ]
        .filter(Boolean)
        .join(' '),
    clockTime: (at, clockOffsetMs) =>
      times.format(Date.parse(at) - Math.round(clockOffsetMs / MINUTE_MS) * MINUTE_MS),
  };
}

export function standing(
  tone: Standing['tone'],
  icon: GuestIconName,
  title: string,
  advice = '',
): Standing {
  return { tone, icon, title, advice };
}
