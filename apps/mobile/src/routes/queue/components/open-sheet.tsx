import type { ReactNode } from 'react';
import { useVenue } from '@/hooks/use-venue';
import type { QueueSheet } from '../use-line';
import { FindSheet } from './find-sheet';
import { GateSheet } from './gate-sheet';
import { HoldSheet } from './hold-sheet';
import { JoinSheet } from './join-sheet';
import { PaperSheet } from './paper-sheet';
import { SettingsSheet } from './settings-sheet';
import { TicketSheet } from './ticket-sheet';

interface OpenSheetProps {
  sheet: QueueSheet;
  onClose: () => void;
}

export function OpenSheet({ sheet, onClose }: OpenSheetProps): ReactNode {
  const isAdmin = useVenue(({ role }) => role === 'admin');
  if (sheet === 'find') return <FindSheet onClose={onClose} />;
  if (sheet === 'gate') return isAdmin && <GateSheet onClose={onClose} />;
  if (sheet === 'hold') return <HoldSheet onDone={onClose} onCancel={onClose} />;
  if (sheet === 'join') return <JoinSheet onClose={onClose} />;
  if (sheet === 'paper') return <PaperSheet onClose={onClose} />;
  if (sheet === 'settings') return isAdmin && <SettingsSheet onClose={onClose} />;
  return <TicketSheet ticket={sheet} onClose={onClose} />;
}
