import type { ReactNode } from 'react';
import { JoinScreen } from './join-screen';
import { TicketScreen } from './ticket-screen';

// Fetched before it is needed: a signal may not last beyond the join. A failure is retried on use.
import('react-native-qrcode-svg').catch(() => {});

interface CustomerScreenProps {
  show: 'join' | 'ticket';
}

export default function CustomerScreen({ show }: CustomerScreenProps): ReactNode {
  return show === 'join' ? <JoinScreen /> : <TicketScreen />;
}
