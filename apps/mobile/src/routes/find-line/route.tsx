import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem } from '@vqc/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { QrCamera } from '@/components/qr-camera';
import { Screen } from '@/components/screen';
import { showToast } from '@/lib/toast';

/** Opens the line that a code or a link names, or says why it cannot. */
function openLine(text: string): string | null {
  const code = cleanCode(text);
  const problem = codeProblem(code, CODE_LENGTH.join);
  if (!problem) router.push(`/j/${code}`);
  return problem;
}

function openScanned(text: string): void {
  if (openLine(text)) showToast('That QR is not for a line. Scan the venue’s poster.', 'error');
}

export function FindLineRoute(): ReactNode {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const submit = (): void => setProblem(openLine(typed));

  return (
    <Screen title="Join a line" label="Scan or type" back="/">
      <View className="min-h-64 grow basis-0">
        <QrCamera onCode={openScanned} fallback="Type the venue’s code instead." />
      </View>
      <Card>
        <Field
          code
          label="Venue code"
          hint={`${CODE_LENGTH.join} characters from the poster, or paste its link.`}
          error={problem ?? undefined}
          value={typed}
          returnKeyType="go"
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Button label="Find the line" variant="primary" onPress={submit} />
      </Card>
    </Screen>
  );
}
