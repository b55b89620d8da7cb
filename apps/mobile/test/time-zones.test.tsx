import { matchZones, readZone } from '@/routes/venue-form/time-zones';

test.each([
  ['europe/oslo', 'Europe/Oslo'],
  [' AMERICA / new york ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['port-au-prince', 'America/Port-au-Prince'],
  ['utc', 'UTC'],
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['Etc/GMT-1', 'Etc/GMT-1'],
])('"%s" is read as %s', (typed, zone) => {
  expect(readZone(typed)).toBe(zone);
});

test.each([
  ['lond', 'Europe/London'],
  ['york', 'America/New_York'],
  ['norway', 'Europe/Oslo'],
  ['mumbai', 'Asia/Kolkata'],
  ['kiev', 'Europe/Kyiv'],
  ['europe/be', 'Europe/Berlin'],
])('"%s" offers %s', (typed, zone) => {
  expect(matchZones(typed, 4).map((match) => match.zone)).toContain(zone);
});
