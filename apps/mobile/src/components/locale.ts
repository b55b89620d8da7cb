import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

export interface LocaleValue {
  lang: string;
  dir: 'ltr' | 'rtl';
  back: string;
  close: string;
  /** For scripts that the pixel face lacks, or that spaced letters would tear apart. */
  plainHeadings?: boolean;
}

/** The language of the screens and sheets inside. Only a guest's are not in English. */
export const Locale = createContext<LocaleValue>({
  lang: 'en',
  dir: 'ltr',
  back: 'Back',
  close: 'Close',
});

/** For the outermost view: a browser reads `lang` and `dir`, and a phone the style. */
export function useLocaleProps(): Pick<LocaleValue, 'lang' | 'dir'> & { style: ViewStyle } {
  const { lang, dir } = use(Locale);
  return { lang, dir, style: { direction: dir } };
}
