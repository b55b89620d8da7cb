export const LINE = `
alter table venues add column "callAhead" integer not null default 0;
alter table venues add column "usualCalling" text not null default 'hand';
alter table venues add column "gateChosen" integer not null default 0;
alter table venues add column "maxWaiting" integer;
alter table venues add column "heldAt" bigint;
alter table venues add column notice text;
alter table venues add column "lineEnded" integer not null default 0;
alter table venues add column bursts text not null default '[]';
update venues set "gateChosen" = "queueBelowCapacity";
update venues set "usualCalling" = 'auto' where "autoCall" = 1;
update venues set "callTimes" = replace(replace(replace("callTimes",
  ',', '},{"groups":1,"spanMs":0,"endedAt":'), '[', '[{"groups":1,"spanMs":0,"endedAt":'), ']', '}]')
  where "callTimes" <> '[]';
alter table venues rename column "callTimes" to "callRounds";

alter table tickets add column "lateUntil" bigint;
alter table tickets add column "atDoorAt" bigint;
alter table tickets add column "turnAtJoining" bigint;
alter table tickets add column "burstId" text;
drop index "liveTickets";
create index "liveTickets" on tickets ("venueId", seq) where "endedAt" is null;
create index "missedTickets" on tickets ("venueId", "endedAt")
  where status = 'noshow' or "expiryCause" = 'window'
`;
