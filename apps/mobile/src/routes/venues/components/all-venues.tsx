import type { Venue } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Refusal } from '@/components/refusal';
import { Figure, Prose } from '@/components/text';
import { useCsvExport } from '@/hooks/use-csv-export';
import { api, venueList } from '@/lib/stores';

interface AllVenuesProps {
  venues: Venue[];
  /** The list could not be read just now. */
  stale: boolean;
}

export function AllVenues({ venues, stale }: AllVenuesProps): ReactNode {
  const csv = useCsvExport();
  const inside = useStore(venueList.heard, (heard) =>
    venues.reduce((sum, venue) => sum + (heard[venue.id] ?? venue).present, 0),
  );
  return (
    <Card className="flex-row flex-wrap items-center justify-between">
      <View testID="total-inside">
        <Figure size="4xl" tone={stale ? 'quiet' : 'live'}>
          {formatCount(inside)}
        </Figure>
        <Prose size="xs" tone="quiet">
          inside all {formatCount(venues.length)} venues{stale && ', last known'}
        </Prose>
      </View>
      {venues.some(({ plan }) => plan === 'pro') && (
        <Button
          label="Export nights"
          icon="download"
          busy={csv.busy}
          onPress={() => csv.run('nights.csv', () => api.exportAllNights({ times: 'local' }))}
        />
      )}
      <Refusal error={csv.error} />
    </Card>
  );
}
