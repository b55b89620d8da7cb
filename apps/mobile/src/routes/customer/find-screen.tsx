import { cleanCode, joinPathOf } from '@vqc/rules';
import { describeBadCode } from '@vqc/ui/join-wording';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { QrCamera } from '@/components/qr-camera';
import { Screen } from '@/components/screen';
import { useWords } from '@/lib/guest-words';
import { showToast } from '@/lib/toast';
import { LanguagePicker } from './components/language';

export function FindScreen(): ReactNode {
  const words = useWords();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<string | null>(null);
  const problemWith = (text: string): string | null => describeBadCode(words, cleanCode(text));

  function submit(): void {
    setSent(typed);
    if (!problemWith(typed)) router.push(joinPathOf(typed));
  }

  function openScanned(text: string): void {
    if (problemWith(text)) showToast(words.notALine(), 'error');
    else router.push(joinPathOf(text));
  }

  const cameraWords = {
    starting: words.cameraStarting(),
    off: words.cameraOff(),
    settings: words.openSettings(),
    retry: words.tryAgain(),
    viewfinder: words.viewfinder(),
  };
  return (
    <Screen title={words.findTitle()} label={words.scanOrType()} back="/">
      <View className="min-h-64 grow basis-0">
        <QrCamera onCode={openScanned} fallback={words.typeInstead()} words={cameraWords} />
      </View>
      <Card>
        <Field
          code
          label={words.codeLabel()}
          hint={words.codeHint()}
          error={(sent !== null && problemWith(sent)) || undefined}
          value={typed}
          returnKeyType="go"
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Button label={words.findLine()} variant="primary" onPress={submit} />
      </Card>
      <LanguagePicker />
    </Screen>
  );
}
