import { cleanCode } from '@vqc/rules';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePass } from '@/hooks/use-account';
import { venuePath } from '@/lib/paths';
import { account, device } from '@/lib/stores';
import { Arrival } from './arrival';

export function PassScreen(): ReactNode {
  const code = cleanCode(useLocalSearchParams<{ code: string }>().code);
  const pass = usePass();
  if (pass?.code === code) return <Redirect href={venuePath(pass.venueId, 'counter')} />;
  return (
    <Arrival
      key={code}
      title="Door pass"
      noun="pass"
      take={() => account.takePass(code, device.getState().deviceId)}
    />
  );
}

export function SignInLinkScreen(): ReactNode {
  const key = useLocalSearchParams<{ '#'?: string }>()['#'];
  if (!key) return <Redirect href="/sign-in" />;
  return (
    <Arrival
      key={key}
      title="Sign in"
      noun="link"
      take={() => account.signInByLink(key)}
      onTaken={() => router.replace('/venues')}
    />
  );
}
