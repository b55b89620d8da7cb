import { type Href, Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { account } from '@/lib/stores';

interface SignedInProps {
  children: ReactNode;
  otherwise?: Href;
}

/** Sends anyone who is not signed in, or stops being so, to Sign in. */
export function SignedIn({ children, otherwise = '/sign-in' }: SignedInProps): ReactNode {
  const signedIn = useStore(account, ({ user }) => user !== null);
  if (!signedIn) return <Redirect href={otherwise} />;
  return children;
}
