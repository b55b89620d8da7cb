import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem } from '@vqc/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonVariant } from './button';
import { Field } from './field';

interface InviteCodeFormProps {
  variant?: ButtonVariant;
  autoFocus?: boolean;
  /** Called before leaving for the invite, to close a sheet. */
  onLeave?: () => void;
}

export function InviteCodeForm({ variant, autoFocus, onLeave }: InviteCodeFormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function submit(): void {
    const code = cleanCode(typed);
    const found = codeProblem(code, CODE_LENGTH.invite);
    setProblem(found);
    if (found) return;
    onLeave?.();
    router.push(`/invite/${code}`);
  }

  return (
    <>
      <Field
        code
        label="Invite code"
        hint={`${CODE_LENGTH.invite} characters, or paste the link.`}
        error={problem ?? undefined}
        value={typed}
        autoFocus={autoFocus}
        returnKeyType="go"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label="Continue" variant={variant} onPress={submit} />
    </>
  );
}
