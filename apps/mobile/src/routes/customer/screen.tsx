import type { ReactNode } from 'react';
import { JoinScreen } from './join-screen';
import { TicketScreen } from './ticket-screen';

interface CustomerScreenProps {
  show: 'join' | 'ticket';
}

export default function CustomerScreen({ show }: CustomerScreenProps): ReactNode {
  return show === 'join' ? <JoinScreen /> : <TicketScreen />;
}
