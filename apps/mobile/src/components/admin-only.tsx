import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';

interface AdminOnlyProps {
  children: ReactNode;
}

interface OnlyIfProps extends AdminOnlyProps {
  allowed: boolean;
}

/** Leads anyone else to the Counter, whether they came by a link or have just lost the role. */
export function OnlyIf({ allowed, children }: OnlyIfProps): ReactNode {
  const { id } = useOpenVenue();
  useFocusEffect(
    useCallback(() => {
      if (!allowed) router.navigate(venuePath(id, 'counter'));
    }, [id, allowed]),
  );
  return allowed && children;
}

export function AdminOnly({ children }: AdminOnlyProps): ReactNode {
  return <OnlyIf allowed={useVenue(({ role }) => role === 'admin')}>{children}</OnlyIf>;
}
