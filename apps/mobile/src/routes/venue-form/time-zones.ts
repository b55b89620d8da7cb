import { foldName } from '@vqc/ui/search';
import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';

export interface ZoneMatch {
  zone: string;
  /** The city or country that matched. */
  place: string;
}

function cityOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

const currentNames = new Set<string>(timeZonesNames);

/** `own` names spell a zone beyond doubt. `nearby` ones only suggest it. */
const entries = [
  { zone: 'UTC', place: 'Universal time', own: ['UTC'], nearby: ['GMT', 'Universal time'] },
  ...rawTimeZones.flatMap(({ name, group, countryName, mainCities, alternativeName }) => [
    ...group
      .filter((zone) => currentNames.has(zone))
      .map((zone) => ({
        zone,
        place: `${cityOf(zone)}, ${countryName}`,
        own: [cityOf(zone), zone],
        nearby: zone === name ? [countryName, alternativeName] : [],
      })),
    ...[...mainCities, ...group.filter((zone) => !currentNames.has(zone)).map(cityOf)].map(
      (city) => ({ zone: name, place: `${city}, ${countryName}`, own: [], nearby: [city] }),
    ),
  ]),
].map(({ own, nearby, ...match }) => ({
  match,
  own: own.map(foldName),
  nearby: nearby.map(foldName),
}));

/** The zone that a name or its city spells, in any case or spacing. Other text is left to `Intl`. */
export function readZone(typed: string): string {
  const wanted = foldName(typed);
  const named = entries.find(({ own }) => own.includes(wanted));
  return named?.match.zone ?? typed.trim().replaceAll(' ', '_');
}

/** Zones for what has been typed so far: whole names, then beginnings, and failing those any part. */
export function matchZones(typed: string, most: number): ZoneMatch[] {
  const wanted = foldName(typed);
  if (!wanted) return [];
  const begun = entries.some(({ own, nearby }) =>
    [...own, ...nearby].some((name) => name.startsWith(wanted)),
  );
  const tests = [
    (name: string) => name === wanted,
    (name: string) => (begun ? name.startsWith(wanted) : name.includes(wanted)),
  ];
  const found = new Map<string, ZoneMatch>();
  for (const test of tests) {
    for (const names of ['own', 'nearby'] as const) {
      for (const { match } of entries.filter((entry) => entry[names].some(test))) {
        if (!found.has(match.zone)) found.set(match.zone, match);
      }
    }
  }
  return [...found.values()].slice(0, most);
}
