import { isUnanswered } from '@vqc/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { account } from '@/lib/stores';

interface EmailStepProps {
  email: string;
  invite?: string;
  onChange: (email: string) => void;
}

export function EmailStep({ email, invite, onChange }: EmailStepProps): ReactNode {
  const { run: send, busy, error } = useAction(() => account.requestCode(email, invite));
  const mistyped = error?.status === 400;

  return (
    <Card label="Step 1 of 2" title="Your email">
      <Prose tone="quiet">
        We send you a one-time code. There is no password, and nothing to fill in first.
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
