import type { ListedEvent } from '@vqc/models';
import { formatDelta } from '@vqc/ui/counter-words';
import { formatCount, formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useCallback, useState } from 'react';
import { Card } from '@/components/card';
import { Pager } from '@/components/pager';
import { EmptyState } from '@/components/states';
import { Prose } from '@/components/text';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { Answer } from '../components/answer';
import { type Column, Table } from '../components/table';
import { useHistory } from '../hooks/use-history';
import { formatClock, formatDevice } from '../wording';

const limit = 25;

/** `23:05:41`. No zone is offset by seconds, so they can be read from the instant itself. */
function formatSecond(at: string, timeZone: string): string {
  return formatClock(at, timeZone)
    .replace(/^\S+/, (time) => time + at.slice(16, 19))
    .replace(' ', '\n');
}

interface EventTableProps {
  day: string;
  live: boolean;
}

export function EventTable({ day, live }: EventTableProps): ReactNode {
  const { id, timeZone } = useVenueFields('id', 'timeZone');
  const [offset, setOffset] = useState(0);
  const load = useCallback(
    () => api.listEvents({ id }, { date: day, offset, limit }),
    [id, day, offset],
  );
  const page = useHistory(load, { live, pagesOf: day });

  const columns: Column<ListedEvent>[] = [
    { title: 'Timestamp', cell: ({ at }) => formatSecond(at, timeZone) },
    { title: 'Kind', cell: ({ kind }) => kind },
    { title: 'Delta', figures: true, cell: ({ delta }) => formatDelta(delta) },
    {
      title: 'Present\nafter',
      figures: true,
      cell: ({ presentAfter }) => formatCount(presentAfter),
    },
    {
      title: 'Device',
      wrapAt: 9,
      figures: true,
      cell: ({ device, deviceId }) =>
        formatDevice({ deviceId, name: device === deviceId ? null : device }),
    },
  ];

  return (
    <Card label="Events">
      <Answer secondary to={page}>
        {({ events, total, offset: shown }) => (
          <>
            {total === 0 && (
              <EmptyState
                icon="chart"
                title="Nothing counted"
                message="Presses and scans appear here as they are made. Pick another date to look back."
              />
            )}
            {total > 0 && (
              <>
                <Prose strong>{formatQuantity(total, 'row')}</Prose>
                <Table label="Events" columns={columns} rows={events} keyOf={(event) => event.id} />
                <Pager of="Events" offset={shown} size={limit} total={total} onTurn={setOffset} />
              </>
            )}
          </>
        )}
      </Answer>
    </Card>
  );
}
