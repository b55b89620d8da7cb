import { newVenue, ok } from './people';

export const ANNEX = { name: 'Annex', maxCapacity: 10, groupSize: 2, arrivalWindowMin: 5 };

export function buyPro(person, venue, receipt = `stand-in:${crypto.randomUUID()}`) {
  return person.api.verifyReceipt({ venueId: venue.id, receipt });
}

export async function proVenue(server, settings) {
  const made = await newVenue(server, settings);
  await ok(buyPro(made.owner, made.venue));
  return made;
}

export async function pathOf(admin, venue, person) {
  const { members } = await ok(admin.api.listMembers(venue));
  return { id: venue.id, memberId: members.find(({ email }) => email === person.email).id };
}
