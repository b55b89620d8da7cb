import { type ReactNode, useState } from 'react';
import { Card } from '@/components/card';
import { Pager } from '@/components/pager';
import { Table, type TableProps } from './table';

interface PagedTableProps<Row> extends TableProps<Row> {
  size: number;
}

/** For rows that are all at hand. */
export function PagedTable<Row>({ rows, size, ...table }: PagedTableProps<Row>): ReactNode {
  const [turnedTo, setTurnedTo] = useState(0);
  const offset = turnedTo < rows.length ? turnedTo : 0;
  return (
    <>
      <Table {...table} rows={rows.slice(offset, offset + size)} />
      <Pager
        of={table.label}
        offset={offset}
        size={size}
        total={rows.length}
        onTurn={setTurnedTo}
      />
    </>
  );
}

/** A table that is a card of its own, or with no rows nothing. */
export function TableCard<Row>(table: PagedTableProps<Row>): ReactNode {
  if (table.rows.length === 0) return null;
  return (
    <Card label={table.label}>
      <PagedTable {...table} />
    </Card>
  );
}
