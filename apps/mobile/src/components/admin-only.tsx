import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';

interface AdminOnlyProps {
  children: ReactNode;
}

/** Leads staff to the Counter, whether they came by a link or have just lost the role. */
export function AdminOnly({ children }: AdminOnlyProps): ReactNode {
  const { id, role } = useVenue((venue) => ({ id: venue.id, role: venue.role }));
  useFocusEffect(
    useCallback(() => {
      if (role !== 'admin') router.navigate(venuePath(id, 'counter'));
    }, [id, role]),
  );
  return role === 'admin' && children;
}
