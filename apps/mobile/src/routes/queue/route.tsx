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
import { FindSheet } from './components/find-sheet';
import { JoinSheet } from './components/join-sheet';
import { LineFigures } from './components/line-figures';
import { LineNotices } from './components/line-notices';
import { MissedTickets } from './components/missed-tickets';
import { PaperSheet } from './components/paper-sheet';
import { RoomAdvice } from './components/room-advice';
import { SettingsSheet } from './components/settings-sheet';
import { TicketSheet } from './components/ticket-sheet';
import { UndoBar } from './components/undo-bar';
import { WaitingList } from './components/waiting-list';
import { LineContext, type QueueSheet, useLiveLine } from './use-line';

export function QueueRoute(): ReactNode {
  const { name, isAdmin } = useVenue(({ name, role }) => ({ name, isAdmin: role === 'admin' }));
  const twoPanes = useTwoPanes();
  const cramped = useCramped();
  const [sheet, openSheet] = useState<QueueSheet | null>(null);
  const [undoable, offerUndo] = useState<LineTicket[]>([]);
  const line = useLiveLine({ openSheet, offerUndo });
  const close = (): void => openSheet(null);
  useKeepAwake();

  const actions = (
    <>
      <IconButton icon="search" label="Find a ticket" onPress={() => openSheet('find')} />
      <IconButton icon="qr" label="Venue QR" onPress={() => openSheet('join')} />
      {isAdmin && (
        <IconButton icon="settings" label="Line settings" onPress={() => openSheet('settings')} />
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
    <LineContext value={line}>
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
      {sheet === 'find' && <FindSheet onClose={close} />}
      {sheet === 'join' && <JoinSheet onClose={close} />}
      {sheet === 'settings' && isAdmin && <SettingsSheet onClose={close} />}
      {sheet && typeof sheet === 'object' && <TicketSheet ticket={sheet} onClose={close} />}
      {sheet === 'paper' && <PaperSheet onClose={close} />}
    </LineContext>
  );
}
