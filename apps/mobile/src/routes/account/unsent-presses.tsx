import { formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';

interface UnsentPressesProps {
  count: number;
  /** What becomes of them, unless they are lost. */
  fate?: string;
}

export function UnsentPresses({
  count,
  fate = 'Unsent presses will never count.',
}: UnsentPressesProps): ReactNode {
  const message = `${formatQuantity(count, 'press', 'presses')} not sent yet. ${fate}`;
  return count > 0 && <Banner tone="wait" message={message} />;
}
