import { type InferType, object } from 'yup';
import { oneOf, pageQuery, text, uuid, wholeNumber } from '../fields';

const rangeEdge = text({ min: 1, max: 40 });
const offset = wholeNumber({ min: 0, max: 1_000_000_000 });

export const rangeQuerySchema = object({ from: rangeEdge, to: rangeEdge });
export type RangeQuery = InferType<typeof rangeQuerySchema>;

const sessionColumn = oneOf(['started', 'ended', 'entries', 'exits', 'peak']);
export type SessionColumn = NonNullable<InferType<typeof sessionColumn>>;
export type Metric = Exclude<SessionColumn, 'started' | 'ended'>;

const sorting = { sort: sessionColumn, order: oneOf(['asc', 'desc']) };

export const sessionQuerySchema = rangeQuerySchema.shape({
  ...sorting,
  ...pageQuery,
  offset,
  /** Asks for the page that holds this session. */
  holding: uuid,
  /** Leaves out the sessions in which nobody was counted. */
  without: oneOf(['quiet']),
});
export type SessionQuery = InferType<typeof sessionQuerySchema>;

export const summaryQuerySchema = rangeQuerySchema.shape({
  /** The most bars that the graph has room for. */
  bars: wholeNumber({ min: 1, max: 200 }),
});

export const eventQuerySchema = object({
  date: rangeEdge.required(),
  limit: pageQuery.limit,
  offset,
});

export const fileQuerySchema = rangeQuerySchema.shape({
  /** `local` writes `2027-01-09 23:05:41`, which a spreadsheet takes for a time. */
  times: oneOf(['iso', 'local']),
});
export type FileQuery = InferType<typeof fileQuerySchema>;

export const sortedFileQuerySchema = fileQuerySchema.shape(sorting);
export type SortedFileQuery = InferType<typeof sortedFileQuerySchema>;
