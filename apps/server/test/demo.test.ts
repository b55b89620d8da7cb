import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_EMAIL } from '../src/app/demo/seed';
import { newPerson, ok } from './people';
import { clusterUrl } from './real-server';
import { startServerProcess } from './server-process';

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

test.skipIf(clusterUrl).each(['2027-03-29T09:00:05Z', '2027-11-06T22:58:00Z'])(
  'a demo started at %s has a night in progress, and totals that its events add up to',
  async (startedAt) => {
    const CLOCK_AHEAD_MS = `${Date.parse(startedAt) - Date.now()}`;
    const server = await startServerProcess({ CLOCK_AHEAD_MS }, 'demo');
    onTestFinished(server.close);
    const { api } = await newPerson(server, SAMPLE_EMAIL);
    const [venue] = (await ok(api.listVenues())).venues;
    expect(venue.present).toBeGreaterThan(230);
    expect(venue.waiting).toBeGreaterThan(5);
    expect((await ok(api.getLine(venue))).turnAt).not.toBeNull();
    expect((await ok(api.listPasses(venue))).passes).toMatchObject([
      { kind: 'door' },
      { kind: 'display' },
    ]);

    const { sessions } = await ok(api.listSessions(venue));
    expect(sessions.length).toBeGreaterThanOrEqual(30);
    const running = {
      id: venue.sessionId,
      entries: venue.sessionEntries,
      presentAtEnd: venue.present,
    };
    for (const { id: sessionId, ...stored } of [running, ...sessions]) {
      const { session, curve, periods, silences, usual } = await ok(
        api.getSessionReport({ id: venue.id, sessionId }),
      );
      expect(session).toMatchObject(stored);
      expect(silences.length).toBeLessThanOrEqual(1);
      if (sessionId === running.id) expect(usual.nights).toBe(8);
      expect(Math.max(...curve.map(({ peak }) => peak))).toBe(session.peak);
      expect(sum(periods, 'entries')).toBe(stored.entries);
    }
  },
);
