import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Api, isUnanswered, type Result } from '@vqc/api';
import type { Venue } from '@vqc/models';
import { expect, onTestFinished } from 'vitest';
import { apiAt, count, ok } from './people';
import { query } from './real-server';

const PRESSING_DOORS = 4;
const SCANNING_DOORS = 2;
const RETRY_MS = 20;

export interface BusyNight {
  /** Resolves once more presses and another admission have been acknowledged. */
  progress(): Promise<void>;
  /** Lets every action finish, then checks that the database holds each exactly once. */
  endAndAudit(env: NodeJS.ProcessEnv): Promise<{ present: number }>;
}

/**
 * Doors that press, and guests who join and are admitted, without a pause. Like a device, each sends
 * an action again until it is answered, here through the next of `urls`. It never repeats an
 * acknowledged one, so a server that forgets one fails the audit.
 */
export function startBusyNight(urls: string[], venue: Venue, staffToken: string): BusyNight {
  const pressIds: string[] = [];
  const ticketIds: string[] = [];
  let isOver = false;
  let isAbandoned = false;
  let attempts = 0;
  onTestFinished(() => {
    isAbandoned = true;
  });

  async function insist<Data>(
    token: string | null,
    call: (api: Api) => Promise<Result<Data>>,
  ): Promise<Data> {
    while (true) {
      const answer = call(apiAt(`${urls[attempts++ % urls.length]}`, token));
      const [error] = await answer;
      if (!error || error.status === 500 || !isUnanswered(error) || isAbandoned) return ok(answer);
      await sleep(RETRY_MS);
    }
  }

  async function press(): Promise<void> {
    const id = randomUUID();
    await insist(staffToken, (api) => count(api, venue, 1, id));
    pressIds.push(id);
  }

  async function joinAndEnter(): Promise<void> {
    const guest = await insist(null, (api) => api.startGuest());
    const ticket = await insist(guest.token, (api) => api.joinLine({ joinCode: venue.joinCode }));
    const scan = { id: randomUUID(), token: ticket.token, venueId: venue.id, early: true };
    expect(await insist(staffToken, (api) => api.scan(scan))).toMatchObject({ result: 'admit' });
    ticketIds.push(ticket.id);
  }

  const actions = [
    ...Array(PRESSING_DOORS).fill(press),
    ...Array(SCANNING_DOORS).fill(joinAndEnter),
  ];
  const doors = Promise.all(
    actions.map(async (action) => {
      while (!isOver && !isAbandoned) await action();
    }),
  );

  return {
    async progress() {
      const [presses, admissions] = [pressIds.length, ticketIds.length];
      const hasMoved = (): boolean => pressIds.length > presses && ticketIds.length > admissions;
      await Promise.race([doors, expect.poll(hasMoved).toBe(true)]);
    },
    async endAndAudit(env) {
      isOver = true;
      await doors;
      const stored = async (rows: string): Promise<unknown[]> =>
        (await query(env, `select id, "venueId" from ${rows}`))
          .filter((row) => row.venueId === venue.id)
          .map((row) => row.id)
          .sort();
      expect(await stored(`events where kind = 'in'`)).toEqual(pressIds.sort());
      expect(await stored('tickets')).toEqual(ticketIds.sort());
      expect(await stored(`tickets where status = 'admitted'`)).toEqual(ticketIds);
      expect(await stored(`events where kind = 'scan'`)).toHaveLength(ticketIds.length);
      const present = pressIds.length + ticketIds.length;
      const counted = await insist(staffToken, (api) => api.getVenue(venue));
      expect(counted).toMatchObject({ present, sessionEntries: present, waiting: 0 });
      return { present };
    },
  };
}
