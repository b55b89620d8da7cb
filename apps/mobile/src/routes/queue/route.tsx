import type { LineTicket } from '@vqc/models';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useCramped } from '@/hooks/use-cramped';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useVenue } from '@/hooks/use-venue';
import { CalledGroups } from './components/called-groups';
import { Dock } from './components/dock';
import { DoorParties } from './components/door-parties';
import { LineFigures } from './components/line-figures';
import { LineNotices } from './components/line-notices';
import { MissedTickets } from './components/missed-tickets';
import { OpenSheet } from './components/open-sheet';
import { RoomAdvice } from './components/room-advice';
import { UndoBar } from './components/undo-bar';
import { WaitingList } from './components/waiting-list';
import {
  LineContext,
  QueueScreenContext,
  type QueueSheet,
  useLiveLine,
  useQueueScreen,
} from './use-line';
import { QueueStatusContext, useQueueStatus } from './use-queue-status';

interface QueueManagerProps {
  undoable: LineTicket[];
}

function QueueManager({ undoable }: QueueManagerProps): ReactNode {
  const { name, isAdmin } = useVenue(({ name, role }) => ({ name, isAdmin: role === 'admin' }));
  const twoPanes = useTwoPanes();
  const cramped = useCramped();
  const { openSheet } = useQueueScreen();
  useKeepAwake();

  const actions = (
    <>
      <IconButton icon="search" label="Find a ticket" onPress={() => openSheet('find')} />
      <IconButton icon="qr" label="Venue QR" onPress={() => openSheet('join')} />
      {isAdmin && (
        <IconButton icon="settings" label="Line settings" onPress={() => openSheet('settings')} />
      )}
      {!isAdmin && (
        <IconButton icon="pause" label="Hold and notice" onPress={() => openSheet('hold')} />
      )}
    </>
  );
  // With little room, all but the main actions scroll away, so that the line has the screen.
  const header = { title: 'Queue', label: name, actions };
  const overview = (
    <View className="gap-3">
      {cramped && <Header {...header} />}
      <LineNotices />
      <LineFigures />
      {cramped && <RoomAdvice />}
      <DoorParties />
      <CalledGroups />
      <MissedTickets />
    </View>
  );
  const dock = (
    <Dock warns={cramped}>
      {undoable.length > 0 && <UndoBar tickets={undoable} />}
      {!cramped && <RoomAdvice />}
    </Dock>
  );

  return (
    <Screen {...header} bare={cramped} wide={twoPanes} scroll={false}>
      {!twoPanes && (
        <View className="flex-1 gap-2">
          <View className="flex-1">
            <WaitingList above={overview} />
          </View>
          {dock}
        </View>
      )}
      {twoPanes && (
        <View className="flex-1 flex-row gap-6">
          <View className="flex-1 gap-2">
            <ScrollView tabIndex={0}>{overview}</ScrollView>
            {dock}
          </View>
          <View className="flex-1">
            <WaitingList />
          </View>
        </View>
      )}
    </Screen>
  );
}

export function QueueRoute(): ReactNode {
  const [sheet, openSheet] = useState<QueueSheet | null>(null);
  const [undoable, offerUndo] = useState<LineTicket[]>([]);
  const [screen] = useState({ openSheet, offerUndo });
  const line = useLiveLine();
  const status = useQueueStatus();

  function close(): void {
    line.actions.forget();
    openSheet(null);
  }

  return (
    <LineContext value={line}>
      <QueueScreenContext value={screen}>
        <QueueStatusContext value={status}>
          <QueueManager undoable={undoable} />
        </QueueStatusContext>
        {sheet && <OpenSheet sheet={sheet} onClose={close} />}
      </QueueScreenContext>
    </LineContext>
  );
}
