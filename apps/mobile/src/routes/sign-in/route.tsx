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
  const [notice, setNotice] = useState<string | null>(null);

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
      {notice === null && <EmailStep email={email} onChange={setEmail} onSent={setNotice} />}
      {notice !== null && (
        <CodeStep email={email} notice={notice} onChangeEmail={() => setNotice(null)} />
      )}
    </Screen>
  );
}
