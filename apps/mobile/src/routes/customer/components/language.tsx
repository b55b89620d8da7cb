import { directionOf, LANGUAGES } from '@vqc/rules';
import { hasPixelFace, LANGUAGE_NAMES } from '@vqc/ui/guest-words';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Locale } from '@/components/locale';
import { Sheet } from '@/components/sheet';
import { pickLanguage, useWords } from '@/lib/guest-words';

interface InGuestLanguageProps {
  children: ReactNode;
}

export function InGuestLanguage({ children }: InGuestLanguageProps): ReactNode {
  const { lang, back, close } = useWords();
  const plainHeadings = !hasPixelFace(lang);
  return (
    <Locale value={{ lang, dir: directionOf(lang), back: back(), close: close(), plainHeadings }}>
      {children}
    </Locale>
  );
}

export function LanguagePicker(): ReactNode {
  const { lang, language: label } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon="globe"
        label={LANGUAGE_NAMES[lang]}
        accessibilityLabel={`${label()}: ${LANGUAGE_NAMES[lang]}`}
        className="self-center"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label()} onClose={() => setOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {LANGUAGES.map((language) => (
              <Button
                key={language}
                icon={language === lang ? 'check' : undefined}
                label={LANGUAGE_NAMES[language]}
                className="grow basis-32"
                onPress={() => {
                  pickLanguage(language);
                  setOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
