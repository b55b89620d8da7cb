import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';

interface ProWarningProps {
  /** The administrators who have Pro. */
  proUserIds: string[];
  /** Who is about to stop being an administrator. */
  userId: string;
}

export function ProWarning({ proUserIds, userId }: ProWarningProps): ReactNode {
  if (proUserIds.length !== 1 || proUserIds[0] !== userId) return null;
  return (
    <Banner
      tone="wait"
      icon="plan"
      message="The venue drops to Free, since no other administrator has Pro. Its data is kept."
    />
  );
}
