import AsyncStorage from '@react-native-async-storage/async-storage';
import { chooseLanguage, type Language } from '@vqc/rules';
import { loaders } from '@vqc/ui/compiled/app';
import english from '@vqc/ui/compiled/app/en';
import { createWords, LANGUAGE_STORAGE_KEY, type Messages, type Words } from '@vqc/ui/guest-words';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

let wanted: Language;

function deviceLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** What a guest's screens and alerts say. */
export const useWords = create<Words & Messages<'app'>>(() =>
  createWords('en', english, deviceLocales()),
);

/** A browser with no signal may fail to load a language, and then keeps the one that it has. */
async function speak(language: Language): Promise<void> {
  wanted = language;
  const loaded =
    language === 'en' ? { default: english } : await loaders[language]().catch(() => null);
  if (!loaded || wanted !== language) return;
  useWords.setState(createWords(language, loaded.default, deviceLocales()));
}

/** Goes by the guest's last choice, or else by the device. */
export async function restoreLanguage(): Promise<void> {
  const picked = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY).catch(() => wanted);
  await speak(chooseLanguage([picked, ...deviceLocales()]));
}

export function pickLanguage(language: Language): void {
  AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch(console.warn);
  speak(language);
}
