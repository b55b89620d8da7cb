import { formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCramped } from '@/hooks/use-cramped';
import { type Notice, type NoticeAnswer, useNotices } from '../hooks/use-notices';
import { TaskSheet } from './task-sheet';

function AnswerButton({ label, accessibilityLabel, ...props }: NoticeAnswer): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className="min-h-12 max-w-24 min-w-12 justify-center px-1.5"
      {...props}
    >
      <Prose strong size="xs" tone="live" className="text-center">
        {label}
      </Prose>
    </Touchable>
  );
}

interface NoticeBannerProps {
  notice: Notice;
  /** Leads to the notices that have no room, in place of this one's `action`. */
  more?: NoticeAnswer;
}

function NoticeBanner({ notice, more }: NoticeBannerProps): ReactNode {
  const { message, tone, icon, action, answers = [] } = notice;
  const buttons = more ? [...answers, more] : answers;
  return (
    <Banner compact message={message} tone={tone} icon={icon}>
      {(buttons.length > 0 || action) && (
        <View className="flex-row justify-end">
          {action && !more && <IconButton variant="plain" {...action} />}
          {buttons.map((button) => (
            <AnswerButton key={button.label} {...button} />
          ))}
        </View>
      )}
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

  const more: NoticeAnswer = {
    label: `${hidden}\nmore`,
    accessibilityLabel: formatQuantity(hidden, 'more notice'),
    onPress: () => setListing(true),
  };
  const offer = reviewing && <TaskSheet task="offer" onClose={() => setReviewing(false)} />;

  return (
    <>
      {notices.slice(0, room).map((notice, index) => (
        <NoticeBanner
          key={notice.key}
          notice={notice}
          more={hidden > 0 && index === room - 1 ? more : undefined}
        />
      ))}
      {!listing && offer}
      {listing && (
        <Sheet title="Notices" onClose={() => setListing(false)}>
          {notices.map((notice) => (
            <NoticeBanner key={notice.key} notice={notice} />
          ))}
          {notices.length === 0 && <Prose tone="quiet">Nothing needs your attention.</Prose>}
          {offer}
        </Sheet>
      )}
    </>
  );
}
