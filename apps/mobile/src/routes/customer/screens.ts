import { loadQrDrawing } from '@/platform/qr-drawing';

export { restoreLanguage } from '@/lib/guest-words';
export { InGuestLanguage } from './components/language';
export { TicketRows } from './components/ticket-rows';
export { FindScreen } from './find-screen';
export { JoinScreen } from './join-screen';
export { TicketScreen } from './ticket-screen';

// Fetched before it is needed: a signal may not last beyond the join. A failure is retried on use.
loadQrDrawing().catch(() => {});
