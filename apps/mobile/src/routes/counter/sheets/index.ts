import { DoorsSheet } from './doors-sheet';
import { OfferSheet } from './offer-sheet';
import { RecountSheet } from './recount-sheet';
import { ResetSheet } from './reset-sheet';

export const sheets = {
  doors: DoorsSheet,
  offer: OfferSheet,
  recount: RecountSheet,
  reset: ResetSheet,
};

export type CounterTask = keyof typeof sheets;
