import type { CodeDelivery } from '@vqc/models';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/banner';
import { Screen } from '@/components/screen';
import { account } from '@/lib/stores';
import { CodeStep } from './components/code-step';
import { EmailStep } from './components/email-step';

export function SignInRoute(): ReactNode {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const { user, expired } = useStore(account);
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  if (user) return <Redirect href={invite ? `/invite/${encodeURIComponent(invite)}` : '/venues'} />;
  return (
    <Screen title="Sign in" back="/">
      {expired && (
        <Banner
          tone="wait"
          message="You were signed out. Sign in again, and any pending presses will be sent."
        />
      )}
      {invite && <Banner tone="live" icon="mail" message="Sign in to accept your invite." />}
      {!delivery && <EmailStep email={email} onChange={setEmail} onSent={setDelivery} />}
      {delivery && (
        <CodeStep email={email} delivery={delivery} onChangeEmail={() => setDelivery(null)} />
      )}
    </Screen>
  );
}
