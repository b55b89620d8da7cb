import { MAX_TICKETS_AT_ONCE, MINUTE_MS } from '@vqc/models/limits';
import { type CalledGroup, calledGroups } from '@vqc/stores/line/line-list';
import { formatCountdown, formatQuantity } from '@vqc/ui/format';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { RowText } from '@/components/row-text';
import { Heading, Prose } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { toastFailure } from '@/lib/toast';
import { useWindowClock } from '../use-call';
import { useLine, useOpenLine, useQueueScreen } from '../use-line';
import { TicketChips } from './ticket-chips';

/** Any more would push the waiting line off the screen. */
const UNFOLDED = { groups: 3, tickets: 15 };
const GROUPS_AT_A_TIME = 10;

interface GroupCardProps {
  group: CalledGroup;
}

function GroupCard({ group }: GroupCardProps): ReactNode {
  const { actions } = useOpenLine();
  const { offerUndo } = useQueueScreen();
  const name = `Group ${group.groupNo}`;
  const leftMs = group.expiresAt - useWindowClock();
  const windowMs = Math.max(leftMs, useVenue((venue) => venue.arrivalWindowMin) * MINUTE_MS);
  const tone = leftMs <= MINUTE_MS ? 'wait' : 'live';
  const noShow = useAction(
    () => toastFailure(actions.markNoShow(group.tickets.slice(0, MAX_TICKETS_AT_ONCE))),
    (marked) => offerUndo(marked.tickets),
  );

  return (
    <View role="group" aria-label={name} className="rounded-card border-edge bg-card border pb-3">
      <View className="flex-row flex-wrap items-center gap-x-3 pl-4">
        <Heading size="lg">{name}</Heading>
        <View
          accessible
          role="timer"
          aria-label={`${formatCountdown(leftMs)} left`}
          className="grow flex-row items-center gap-1"
        >
          <Icon name={tone === 'wait' ? 'warning' : 'clock'} tone={tone} size={16} />
          <Prose strong tone={tone}>
            {formatCountdown(leftMs)}
          </Prose>
        </View>
        <Button
          label="No-show"
          accessibilityLabel={`No-show for the rest of group ${group.groupNo}`}
          variant="plain"
          busy={noShow.busy}
          onPress={noShow.run}
        />
      </View>
      <View className="gap-3 px-3">
        <View className="bg-edge h-1 overflow-hidden rounded-full">
          <View
            className={clsx('h-1', tone === 'wait' ? 'bg-wait' : 'bg-live')}
            style={{ width: `${Math.max(0, (100 * leftMs) / windowMs)}%` }}
          />
        </View>
        <TicketChips tickets={group.tickets} atFirst={UNFOLDED.tickets} />
      </View>
    </View>
  );
}

interface GroupCardsProps {
  groups: CalledGroup[];
}

function GroupCards({ groups }: GroupCardsProps): ReactNode {
  const [shown, setShown] = useState(GROUPS_AT_A_TIME);
  const hidden = groups.length - shown;
  return (
    <>
      {groups.slice(0, shown).map((group) => (
        <GroupCard key={`${group.groupNo} ${group.expiresAt}`} group={group} />
      ))}
      {hidden > 0 && (
        <Button
          label={formatQuantity(hidden, 'more called group')}
          icon="down"
          onPress={() => setShown(shown + GROUPS_AT_A_TIME)}
        />
      )}
    </>
  );
}

interface FoldedGroupsProps extends GroupCardsProps {
  tickets: number;
}

function FoldedGroups({ groups, tickets }: FoldedGroupsProps): ReactNode {
  const [open, setOpen] = useState(false);
  const leftMs = (groups[0]?.expiresAt ?? 0) - useWindowClock();
  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="rounded-card border-edge bg-card min-h-12 flex-row items-center gap-3 border px-4 py-2"
      >
        <Icon name="call" tone="live" />
        <RowText
          label={`${formatQuantity(tickets, 'ticket')} called`}
          hint={`${formatQuantity(groups.length, 'group')}, ${formatCountdown(leftMs)} left`}
        />
        <Icon name={open ? 'up' : 'down'} tone="live" size={16} />
      </Touchable>
      {open && <GroupCards groups={groups} />}
    </>
  );
}

export function CalledGroups(): ReactNode {
  const groups = calledGroups(useLine((line) => line.called));
  const tickets = groups.reduce((sum, group) => sum + group.tickets.length, 0);
  if (groups.length <= UNFOLDED.groups && tickets <= UNFOLDED.tickets) {
    return <GroupCards groups={groups} />;
  }
  return <FoldedGroups groups={groups} tickets={tickets} />;
}
