import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { venueRows } from '../../db/queries';
import { recordPress } from '../../domain/count/ledger';
import { scratchOf } from '../../domain/count/scratch';
import { countSetAt } from '../../domain/count/sessions';
import { eventAt, lowsOf, type Place, readStretch, type Step } from '../../domain/count/stretch';

/** `people` is 0 for a refusal that would fit if the ones before it were declined. */
type Offer = Step & { people: number };

/** A refusal from before the change matters only if it was judged by what came after it. */
async function refusalsInDoubt(draft: Draft, changedAt: number): Promise<Required<Place>[]> {
  const trx = await draft.query();
  const refusals = await venueRows(trx, 'events', draft.venue.id)
    .select(['at', 'version'])
    // Only a literal lets SQLite use the index of open refusals.
    .where('refusedOpen', '>', sql.lit(0))
    .where('at', '>=', changedAt - DAY_MS)
    .where((event) => event('late', '=', 1).or('at', '>=', changedAt - MINUTE_MS))
    .execute();
  return refusals.sort((a, b) => a.at - b.at || a.version - b.version);
}

/** The refused exits that fit under the curve as it is now known, whatever their session. */
async function findOffers(draft: Draft): Promise<Offer[]> {
  const scratch = scratchOf(draft);
  const from = Math.min(scratch.offerInDoubtFrom, draft.venue.offeredSince ?? Infinity);
  scratch.offerInDoubtFrom = Infinity;
  const offers: Offer[] = [];
  let readTo = -Infinity;
  for (const { at, version } of from === Infinity ? [] : await refusalsInDoubt(draft, from)) {
    if (at < readTo) continue;
    const stretch = await readStretch(draft, { at, version: version - 1 });
    const lows = lowsOf(stretch);
    let taken = 0;
    for (const [index, step] of stretch.steps.entries()) {
      const room = Number(lows[index + 1]);
      if (step.refusedOpen === 0 || room <= 0) continue;
      const people = Math.min(step.refusedOpen, room - taken);
      taken += people;
      offers.push({ ...step, people });
    }
    readTo = stretch.to;
  }
  return offers;
}

function peopleIn(offers: Offer[]): number {
  return offers.reduce((sum, { people }) => sum + people, 0);
}

export async function renewOffer(draft: Draft): Promise<void> {
  const offers = await findOffers(draft);
  const { venue, now } = draft;
  const since = Math.min(offers[0]?.at ?? Infinity, venue.offeredSince ?? Infinity);
  if (since === Infinity) return;
  const offeredExits = peopleIn(offers);
  draft.setVenue({
    offeredExits,
    offeredPastExits: peopleIn(offers.filter(({ at }) => at < countSetAt(draft))),
    // Exits that have lost their room to later ones may get it back.
    offeredSince: now - since < DAY_MS ? since : (offers[0]?.at ?? null),
    lastRefusedAt: offeredExits < venue.offeredExits ? now : venue.lastRefusedAt,
  });
}

export function isOfferInDoubt(draft: Draft): boolean {
  const { offeredExits, offeredPastExits } = draft.venue;
  return (
    scratchOf(draft).offerInDoubtFrom < Infinity ||
    offeredExits - offeredPastExits > draft.state.counter.present
  );
}

/** Applied exits keep the time and door of their refusal. Declined ones are not offered again. */
export async function settleOffer(draft: Draft, userId: string, apply: boolean): Promise<void> {
  for (const offer of await findOffers(draft)) {
    const refusal = await eventAt(draft, offer);
    const { at, deviceId, refusedOpen } = refusal;
    await draft.commit.changeEvent(refusal, {
      refusedOpen: apply ? refusedOpen - offer.people : 0,
    });
    if (apply)
      await recordPress(draft, { id: newId(), at, deviceId, userId }, 'out', -offer.people);
  }
  await renewOffer(draft);
}
