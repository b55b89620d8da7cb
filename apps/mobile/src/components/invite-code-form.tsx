import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem, PASS_CODE_LENGTH } from '@vqc/rules';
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
    // With a character too few or too many, it is still nearer to the length that was meant.
    const isPass = code.length > (CODE_LENGTH.invite + PASS_CODE_LENGTH) / 2;
    const found = codeProblem(code, isPass ? PASS_CODE_LENGTH : CODE_LENGTH.invite);
    setProblem(found);
    if (found) return;
    onLeave?.();
    router.push(isPass ? `/pass/${code}` : `/invite/${code}`);
  }

  return (
    <>
      <Field
        code
        label="Invite code"
        hint="The code of an invite or a door pass, or its link."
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
