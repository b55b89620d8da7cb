/** The languages that guests are served in. Each has a catalogue in `packages/ui/src/messages`. */
export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
  'pl',
  'sv',
  'tr',
  'uk',
  'ar',
  'hi',
  'zh',
  'ja',
  'ko',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first that is served of tags such as `de-AT` or `fr;q=0.8`, best first. Otherwise English. */
export function chooseLanguage(tags: readonly (string | null | undefined)[]): Language {
  for (const tag of tags) {
    const [primary] = /[a-z]+/.exec(tag?.toLowerCase() ?? '') ?? [];
    const served = LANGUAGES.find((language) => language === primary);
    if (served) return served;
  }
  return 'en';
}

export function directionOf(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
