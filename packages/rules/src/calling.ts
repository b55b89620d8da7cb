/** A party larger than the empty venue. Automatic calling passes over it, so staff must be told. */
export function neverFits(party: { partySize: number }, maxCapacity: number): boolean {
  return party.partySize > maxCapacity;
}
