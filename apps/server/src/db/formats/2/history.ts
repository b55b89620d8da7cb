/** The new figures of stored sessions take their events to work out, which the server then does. */
export const HISTORY = `
alter table venues add column "summedTo" bigint not null default 0;
alter table sessions add column "openedAt" bigint;
alter table sessions add column "closedAt" bigint;
alter table sessions add column capacity integer;
alter table sessions add column "overCapacityMs" bigint;
alter table sessions add column "mostOver" bigint;
alter table sessions add column "noteRole" text;
update sessions set "noteRole" = 'admin' where note is not null;
create index "undatedSessions" on sessions ("venueId")
  where "openedAt" is null and "endedAt" is not null;

create table quarters (
  "venueId" text not null, at bigint not null, "lastAt" bigint not null, entries bigint not null,
  exits bigint not null, peak bigint not null, capacity integer not null, level bigint not null,
  primary key ("venueId", at)
);
create table strikes (
  "venueId" text not null, "eventId" text not null, at bigint not null, "userId" text not null,
  reason text not null, primary key ("venueId", "eventId")
);
drop index "ticketsBySession";
create index "ticketsBySession" on tickets ("sessionId", seq)
`;
