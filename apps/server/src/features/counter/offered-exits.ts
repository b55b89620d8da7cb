import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { countSetAt, recordPress } from '../../domain/count/ledger';
import { scratchOf } from '../../domain/count/scratch';
import {
  type Curve,
  curveStartingAt,
  followCurve,
  type OpenRefusal,
} from '../../domain/curve/curve';

type Offer = OpenRefusal & { people: number };

function knownCurve(draft: Draft): Curve {
  const { venue } = draft;
  const { settledCurve } = scratchOf(draft);
  const from = countSetAt(draft);
  // A refusal in that part may have been applied or declined since.
  const applies =
    settledCurve?.from === venue.sessionStartedAt && settledCurve.refusals.length === 0;
  return applies && settledCurve.to > from ? settledCurve : curveStartingAt(from);
}

/** The refused exits that fit under the curve as it is now known, without pushing it below 0. */
async function findOffers(draft: Draft): Promise<Offer[]> {
  const trx = await draft.query();
  const curve = await followCurve(trx, draft.venue.id, knownCurve(draft), Number.MAX_SAFE_INTEGER);

  let lowest = Infinity;
  for (const refusal of curve.refusals.toReversed()) {
    refusal.lowest = lowest = Math.min(lowest, refusal.lowest);
  }
  let taken = 0;
  return curve.refusals.flatMap((refusal) => {
    const people = Math.min(refusal.refusedOpen, refusal.lowest - taken);
    taken += people;
    return people > 0 ? { ...refusal, people } : [];
  });
}

export async function refreshOffer(draft: Draft): Promise<void> {
  const { offeredExits: before } = draft.venue;
  if (!scratchOf(draft).offerInDoubt && before <= draft.state.counter.present) return;
  scratchOf(draft).offerInDoubt = false;
  const offeredExits = (await findOffers(draft)).reduce((sum, offer) => sum + offer.people, 0);
  if (offeredExits !== before) draft.setVenue({ offeredExits });
}

/** Applied exits keep the time and door of their refusal. Declined ones are not offered again. */
export async function settleOffer(draft: Draft, userId: string, apply: boolean): Promise<void> {
  for (const { at, version, refusedOpen, people } of await findOffers(draft)) {
    const refusal = await draft.commit.trx
      .selectFrom('events')
      .selectAll()
      .where((event) => event.and({ venueId: draft.venue.id, at, version }))
      .executeTakeFirstOrThrow();
    await draft.commit.changeEvent(refusal, { refusedOpen: apply ? refusedOpen - people : 0 });
    const author = { id: newId(), at, deviceId: refusal.deviceId, userId };
    if (apply) await recordPress(draft, author, 'out', -people);
  }
  draft.setVenue({ offeredExits: 0 });
}
