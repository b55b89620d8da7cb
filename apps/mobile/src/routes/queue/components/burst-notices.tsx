import type { QueueStatus } from '@vqc/models';
import { formatQuantity, formatTime } from '@vqc/ui/format';
import { type ReactNode, use } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { toastFailure } from '@/lib/toast';
import { useOpenLine } from '../use-line';
import { QueueStatusContext } from '../use-queue-status';
import { announceRemoval } from '../wording';

interface BurstNoticeProps {
  burst: QueueStatus['bursts'][number];
}

function BurstNotice({ burst }: BurstNoticeProps): ReactNode {
  const { actions } = useOpenLine();
  const since = useVenue(({ timeZone }) => formatTime(burst.since, timeZone));
  const remove = useAction(() => toastFailure(actions.removeBurst(burst.id)), announceRemoval);
  const allow = useAction(() => toastFailure(actions.allowBurst(burst.id)));

  return (
    <Banner
      tone="wait"
      message={`${formatQuantity(burst.tickets, 'ticket')} came from one network since ${since}. That may be a script, or guests who share your Wi-Fi or a carrier.`}
    >
      <Button label="Let that network go on" busy={allow.busy} onPress={allow.run} />
      <Button
        label="Remove those tickets"
        variant="danger"
        busy={remove.busy}
        onPress={remove.run}
      />
    </Banner>
  );
}

export function BurstNotices(): ReactNode {
  const open = useVenue((venue) => (venue.role === 'admin' ? venue.burstIds : []));
  return use(QueueStatusContext)
    ?.bursts.filter(({ id }) => open.includes(id))
    .map((burst) => <BurstNotice key={burst.id} burst={burst} />);
}
