import { isUnanswered } from '@vqc/api';
import { cleanEmail } from '@vqc/rules';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { api } from '@/lib/stores';

interface EmailStepProps {
  email: string;
  onChange: (email: string) => void;
  onSent: (notice: string) => void;
}

export function EmailStep({ email, onChange, onSent }: EmailStepProps): ReactNode {
  const { run, busy, error } = useAction(api.requestCode);
  const mistyped = error?.status === 400;

  async function send(): Promise<void> {
    const sent = await run({ email: cleanEmail(email) });
    if (sent) onSent(sent.notice);
  }

  return (
    <Card label="Step 1 of 2" title="Your email">
      <Prose tone="quiet">
        We send you a one-time code. There is no password, and a new address gets an account.
      </Prose>
      <Field
        autoFocus
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        error={mistyped ? 'Type an address like name@example.com' : undefined}
        value={email}
        onChangeText={onChange}
        onSubmitEditing={send}
      />
      {!mistyped && <Refusal error={error} />}
      <Button
        label={error && isUnanswered(error) ? 'Try again' : 'Send code'}
        variant="primary"
        busy={busy}
        onPress={send}
      />
    </Card>
  );
}
