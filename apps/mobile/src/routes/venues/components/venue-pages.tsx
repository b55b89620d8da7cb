import type { Venue } from '@vqc/models';
import { foldName } from '@vqc/ui/search';
import { type ReactNode, useState } from 'react';
import { Field } from '@/components/field';
import { Pager } from '@/components/pager';
import { Prose } from '@/components/text';
import { VenueCard } from './venue-card';

/** Each card holds a socket, so this is also the most that the list opens. */
const VENUES_PER_PAGE = 8;

interface VenuePagesProps {
  venues: Venue[];
}

/** Live cards. More than a page of them get a search field and a pager. */
export function VenuePages({ venues }: VenuePagesProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [turnedTo, setTurnedTo] = useState(0);
  const searchable = venues.length > VENUES_PER_PAGE;
  const wanted = searchable ? foldName(typed) : '';
  const found = venues.filter(({ name }) => foldName(name).includes(wanted));
  const offset = turnedTo < found.length ? turnedTo : 0;

  function search(text: string): void {
    setTyped(text);
    setTurnedTo(0);
  }

  return (
    <>
      {searchable && (
        <Field
          label="Find a venue"
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={search}
        />
      )}
      <Pager
        of="venues"
        offset={offset}
        size={VENUES_PER_PAGE}
        total={found.length}
        onTurn={setTurnedTo}
      />
      {found.slice(offset, offset + VENUES_PER_PAGE).map((venue) => (
        <VenueCard key={venue.id} listed={venue} />
      ))}
      {searchable && found.length === 0 && (
        <Prose role="status" tone="quiet">
          No venue of yours has that in its name.
        </Prose>
      )}
    </>
  );
}
