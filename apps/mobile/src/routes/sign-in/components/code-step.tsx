import { isUnanswered } from '@vqc/api';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanTyped } from '@vqc/rules';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { account } from '@/lib/stores';
import { showToast } from '@/lib/toast';

interface CodeStepProps {
  email: string;
  /** The server's word on where the code went. */
  notice: string;
  invite?: string;
}

export function CodeStep({ email, notice, invite }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const verify = useAction(account.signIn);
  const resend = useAction(
    () => account.requestCode(email, invite),
    () => {
      verify.clearError();
      setCode('');
      showToast('A new code is on its way', 'success');
    },
  );
  const unanswered = verify.error !== null && isUnanswered(verify.error);
  const refusal = unanswered ? undefined : verify.error?.message;

  function submit(): void {
    // A slip of the thumb should not use up one of the few guesses.
    const complete = cleanTyped(code).length === CODE_LENGTH.signIn;
    setIncomplete(!complete);
    if (complete) verify.run(email, code);
  }

  return (
    <>
      <Card label="Step 2 of 2" title="Your code">
        <Prose strong>{email}</Prose>
        <Prose tone="quiet">{notice}</Prose>
        <Field
          code
          autoFocus
          label="One-time code"
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="go"
          error={incomplete ? `The code has ${CODE_LENGTH.signIn} digits` : refusal}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submit}
        />
        <Refusal error={unanswered ? verify.error : resend.error} />
        <Button
          label={unanswered ? 'Try again' : 'Sign in'}
          variant="primary"
          busy={verify.busy}
          onPress={submit}
        />
      </Card>
      <Button label="Send a new code" variant="plain" busy={resend.busy} onPress={resend.run} />
      <Button
        label="Use another email"
        variant="plain"
        onPress={() => account.setState({ awaitedCode: null })}
      />
    </>
  );
}
