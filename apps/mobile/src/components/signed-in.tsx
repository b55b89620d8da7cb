import { type Href, Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePass } from '@/hooks/use-account';
import { venuePath } from '@/lib/paths';
import { account } from '@/lib/stores';

interface SignedInProps {
  children: ReactNode;
  /** The venue that these screens are about, whose door passes may see them too. */
  venueId?: string;
  otherwise?: Href;
}

/** Sends anyone who is not signed in, or stops being so, to Sign in, and a pass to its Counter. */
export function SignedIn({ children, venueId, otherwise = '/sign-in' }: SignedInProps): ReactNode {
  const userId = useStore(account, ({ user }) => user?.userId);
  const pass = usePass();
  if (!userId) return <Redirect href={otherwise} />;
  if (pass && pass.venueId !== venueId)
    return <Redirect href={venuePath(pass.venueId, 'counter')} />;
  // Nothing on screen outlives the person it was drawn for.
  return <Fragment key={userId}>{children}</Fragment>;
}
