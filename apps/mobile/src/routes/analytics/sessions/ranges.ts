import type { RangeQuery, SessionColumn } from '@vqc/models';
import { addDays } from '@vqc/rules';

export const spans = [
  { value: 'week', label: '7 days' },
  { value: 'month', label: '30 days' },
  { value: 'year', label: '12 months' },
  { value: 'all', label: 'All' },
  { value: 'dates', label: 'Dates' },
] as const;

const spanDays = { week: 7, month: 30, year: 365 };

export type RangeChoice =
  { span: keyof typeof spanDays | 'all' } | { span: 'dates'; from: string; to: string };

export function rangeQuery(choice: RangeChoice, today: string): RangeQuery {
  if (choice.span === 'all') return {};
  if (choice.span !== 'dates')
    return { from: addDays(today, 1 - spanDays[choice.span]), to: today };
  const [from, to] = [choice.from, choice.to].sort();
  return { from, to };
}

export interface Sorting {
  sort: SessionColumn;
  order: 'asc' | 'desc';
}

export const newestFirst: Sorting = { sort: 'ended', order: 'desc' };
