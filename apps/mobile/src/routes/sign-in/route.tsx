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
  const { user, pass, expired, awaitedCode } = useStore(account);
  const [openedAt] = useState(Date.now);
  const awaited = awaitedCode && awaitedCode.until > openedAt ? awaitedCode : null;
  const [email, setEmail] = useState(awaited?.email ?? '');

  if (user) return <Redirect href={invite ? `/invite/${encodeURIComponent(invite)}` : '/venues'} />;
  return (
    <Screen title="Sign in" back="/">
      {expired && !pass && (
        <Banner
          tone="wait"
          message="You were signed out. Sign in again, and any pending presses will be sent."
        />
      )}
      {expired && pass && (
        <Banner tone="stop" icon="lock" message="Access removed. Ask for a new door pass." />
      )}
      {invite && <Banner tone="live" icon="mail" message="Sign in to accept your invite." />}
      {!awaited && <EmailStep email={email} invite={invite} onChange={setEmail} />}
      {awaited && <CodeStep email={awaited.email} notice={awaited.notice} invite={invite} />}
    </Screen>
  );
}
