import { chooseLanguage } from '@vqc/rules';
import { LANGUAGE_NAMES } from '@vqc/ui/guest-words';
import type { JSX } from 'preact';
import { pickLanguage, words } from '@/lib/language';
import { Icon } from './icon';

export function LanguagePicker(): JSX.Element {
  return (
    <div class="panel text-ink mx-auto flex items-center gap-2 px-3">
      <Icon name="globe" />
      <select
        aria-label={words.language()}
        class="bg-card min-h-12 cursor-pointer"
        onChange={({ currentTarget }) => pickLanguage(chooseLanguage([currentTarget.value]))}
        translate={false}
        value={words.lang}
      >
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <option key={language} lang={language} value={language}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}
