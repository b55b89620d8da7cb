import {
  callingOf,
  fitNight,
  forecastInstant,
  NO_TIMES,
  neverFits,
  outlookOf,
  peopleIn,
  type Timetable,
  type TurnTimes,
  timetableOf,
} from '@vqc/rules';
import { giveWay } from '../../core/pages';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { Context } from '../context';
import { MOST_TICKETS_READ, passedTickets, ticketsAsOf } from './past-tickets';
import { historyOf, readTraffic, type TrafficRead } from './traffic';

/** Parties are counted one by one this far back. Beyond that they are of the average size. */
const COUNTED_PLACES = 100;

/**
 * One venue's forecast. It is a function of the database and the clock's minute, so every server
 * gives the same times, and so does one that has just started.
 */
export class VenueForecast {
  private traffic?: TrafficRead;
  private timetable: Timetable | null = null;
  /** What the timetable, the calls since and the places were each worked out from. */
  private madeFrom = { basis: '', groupNo: 0, lineVersion: 0 };
  /** The calls since the timetable's instant. No ticket among them is older than `version`. */
  private since = { at: 0, version: 0, people: 0 };
  /** By place: the people up to and including it, or null for a party that calls pass over. */
  private front: (number | null)[] = [];
  private behind = { people: 0, partySize: 1 };
  private renewal: Promise<void> | undefined;

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {}

  timesAt(position: number): TurnTimes {
    const { timetable, front, behind } = this;
    const further = position - front.length;
    const people = further > 0 ? behind.people + further * behind.partySize : front[position - 1];
    return timetable && people ? timetable(this.since.people + people) : NO_TIMES;
  }

  async renew(): Promise<boolean> {
    const wasRenewing = this.renewal !== undefined;
    // One that is under way may have begun before the change that this caller has seen.
    if (wasRenewing) await this.renewal;
    const { basis, lineVersion } = this.madeFrom;
    if (basis === this.basis() && lineVersion === this.state.venue.lineVersion) return wasRenewing;
    this.renewal ??= this.catchUp().finally(() => {
      this.renewal = undefined;
    });
    await this.renewal;
    return true;
  }

  /** All that the timetable depends on. It is empty while nobody can be given a time. */
  private basis(): string {
    const { venue, line } = this.state;
    if (venue.heldAt !== null || (!venue.queueOpen && line.waiting === 0)) return '';
    const { maxCapacity, groupSize, arrivalWindowMin, autoCall, callAhead } = venue;
    const settings = [maxCapacity, groupSize, arrivalWindowMin, autoCall, callAhead];
    return `${forecastInstant(this.context.now())} ${historyOf(this.state)} ${settings}`;
  }

  private async catchUp(): Promise<void> {
    const basis = this.basis();
    const { lastGroupNo: groupNo, lineVersion } = this.state.venue;
    const places = this.countPlaces();
    if (basis === '') this.timetable = null;
    else if (basis !== this.madeFrom.basis) await this.makeTimetable();
    else if (this.timetable && groupNo !== this.madeFrom.groupNo) await this.countCallsSince();
    [this.front, this.behind] = places;
    this.madeFrom = { basis, groupNo, lineVersion };
  }

  private countPlaces(): [typeof this.front, typeof this.behind] {
    const { venue, line } = this.state;
    const late = new Set(line.late(this.context.now()));
    const parties = line.slice(0, COUNTED_PLACES);
    let people = 0;
    const front = parties.map((party) => {
      if (late.has(party) || neverFits(party, venue.maxCapacity)) return null;
      people += party.partySize;
      return people;
    });
    return [front, { people, partySize: peopleIn(parties) / parties.length || 1 }];
  }

  private async makeTimetable(): Promise<void> {
    const { state, context } = this;
    const { venue, counter, line } = state;
    const at = forecastInstant(context.now());
    const [first] = line.slice(0, 1);
    const passed = await passedTickets(context.db, state, at, MOST_TICKETS_READ);
    const calledSince = passed.filter(({ calledAt }) => Number(calledAt) >= at);
    await giveWay();
    this.traffic = await readTraffic(context.db, state, at, this.traffic);

    const night = fitNight({
      at,
      traffic: this.traffic,
      present: this.traffic.present,
      maxCapacity: venue.maxCapacity,
      groupSize: venue.groupSize,
      arrivalWindowMin: venue.arrivalWindowMin,
      calling: callingOf({ autoCall: venue.autoCall === 1, callAhead: venue.callAhead === 1 }),
      tickets: ticketsAsOf(passed, at),
      waitingSince: (calledSince[0] ?? first)?.joinedAt ?? null,
    });
    if (night) await giveWay();
    this.timetable = night && timetableOf(outlookOf(night));
    const version = Math.min(counter.version, ...calledSince.map((ticket) => ticket.version));
    this.since = { at, version, people: peopleIn(calledSince) };
  }

  private async countCallsSince(): Promise<void> {
    const { people } = await venueRows(this.context.db, 'tickets', this.state.venue.id)
      .select(({ fn }) => fn.sum('partySize').as('people'))
      .where('version', '>=', this.since.version)
      .where('calledAt', '>=', this.since.at)
      .executeTakeFirstOrThrow();
    this.since.people = Number(people);
  }
}
