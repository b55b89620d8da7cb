import { reachOf } from '@vqc/rules';
import { reachWarning } from '@vqc/ui/reach-words';
import type { ReactNode } from 'react';
import { Banner } from './banner';

interface ReachNoticeProps {
  /** The address that the QR or link beside it holds. */
  url: string;
}

/** Says when phones cannot open an address, and what to do. */
export function ReachNotice({ url }: ReachNoticeProps): ReactNode {
  const warning = reachWarning(url);
  if (!warning) return null;
  return <Banner compact tone={reachOf(url) === 'machine' ? 'wait' : 'quiet'} message={warning} />;
}
