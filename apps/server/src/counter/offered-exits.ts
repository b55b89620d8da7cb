import { nextLevel } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Draft } from '../writer/draft';
import { countSetAt, recordPress } from './ledger';
import { CURVE_COLUMNS, walkEvents } from './walk';

interface Offer {
  id: string;
  at: number;
  deviceId: string;
  refusedOpen: number;
  /** The lowest that the curve goes from this refusal on. */
  lowest: number;
  people: number;
}

/** The refused exits that fit under the curve as it is now known, without pushing it below 0. */
async function findOffers(draft: Draft): Promise<Offer[]> {
  const range = { from: countSetAt(draft), to: Number.MAX_SAFE_INTEGER };
  const columns = [...CURVE_COLUMNS, 'id', 'deviceId', 'refusedOpen'] as const;
  const offers: Offer[] = [];
  let level = 0;
  for await (const page of walkEvents(await draft.query(), draft.venue.id, range, columns)) {
    for (const event of page) {
      level = nextLevel(level, event);
      if (event.refusedOpen > 0) offers.push({ ...event, lowest: level, people: 0 });
      const newest = offers.at(-1);
      if (newest) newest.lowest = Math.min(newest.lowest, level);
    }
  }

  let lowest = Infinity;
  for (const offer of offers.toReversed()) offer.lowest = lowest = Math.min(lowest, offer.lowest);
  let taken = 0;
  for (const offer of offers) {
    offer.people = Math.max(0, Math.min(offer.refusedOpen, offer.lowest - taken));
    taken += offer.people;
  }
  return offers.filter((offer) => offer.people > 0);
}

export async function refreshOffer(draft: Draft): Promise<void> {
  const { offeredExits: before } = draft.venue;
  if (!draft.offerInDoubt && before <= draft.state.counter.present) return;
  draft.offerInDoubt = false;
  const offeredExits = (await findOffers(draft)).reduce((sum, offer) => sum + offer.people, 0);
  if (offeredExits !== before) draft.setVenue({ offeredExits });
}

/** Applied exits keep the time and door of their refusal. Declined ones are not offered again. */
export async function settleOffer(draft: Draft, userId: string, apply: boolean): Promise<void> {
  const offers = await findOffers(draft);
  await draft.commit.loadEvents(offers.map((offer) => offer.id));
  for (const { id, at, deviceId, refusedOpen, people } of offers) {
    const refusal = draft.commit.findEvent(draft.venue.id, id);
    if (refusal)
      await draft.commit.changeEvent(refusal, { refusedOpen: apply ? refusedOpen - people : 0 });
    if (apply) await recordPress(draft, { id: newId(), at, deviceId, userId }, 'out', -people);
  }
  draft.setVenue({ offeredExits: 0 });
}
