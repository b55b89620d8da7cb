export { JoinScreen } from './join-screen';
export { TicketScreen } from './ticket-screen';

// Fetched before it is needed: a signal may not last beyond the join. A failure is retried on use.
import('react-native-qrcode-svg').catch(() => {});
