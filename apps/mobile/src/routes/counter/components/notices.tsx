import { formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useCramped } from '@/hooks/use-cramped';
import { type Notice, useNotices } from '../hooks/use-notices';
import { OfferSheet } from './offer-sheet';

interface NoticeBannerProps {
  notice: Notice;
  /** Stands in for the notice's own action. */
  children?: ReactNode;
}

function NoticeBanner({ notice, children }: NoticeBannerProps): ReactNode {
  const { message, tone, icon, action } = notice;
  return (
    <Banner compact message={message} tone={tone} icon={icon}>
      {children || (action && <IconButton variant="plain" {...action} />)}
    </Banner>
  );
}

/** As many notices as leave the circle room. The last of them leads to the rest. */
export function Notices(): ReactNode {
  const [listing, setListing] = useState(false);
  const [reviewing, setReviewing] = useState(false);
  const notices = useNotices(() => setReviewing(true));
  const room = useCramped() ? 1 : 2;
  const hidden = notices.length - room;

  const more = hidden > 0 && (
    <Pressable
      role="button"
      aria-label={formatQuantity(hidden, 'more notice')}
      onPress={() => setListing(true)}
      className="min-h-12 min-w-12 justify-center pr-2 active:opacity-70"
    >
      <Prose strong size="xs" tone="live" className="text-center">{`${hidden}\nmore`}</Prose>
    </Pressable>
  );
  const offer = reviewing && <OfferSheet onClose={() => setReviewing(false)} />;

  return (
    <>
      {notices.slice(0, room).map((notice, index) => (
        <NoticeBanner key={notice.key} notice={notice}>
          {index === room - 1 && more}
        </NoticeBanner>
      ))}
      {!listing && offer}
      <Sheet visible={listing} title="Notices" onClose={() => setListing(false)}>
        {notices.map((notice) => (
          <NoticeBanner key={notice.key} notice={notice} />
        ))}
        {notices.length === 0 && <Prose tone="quiet">Nothing needs your attention.</Prose>}
        {offer}
      </Sheet>
    </>
  );
}
