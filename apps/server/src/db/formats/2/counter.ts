export const COUNTER = `
alter table venues add column "offeredPastExits" integer not null default 0;
alter table venues add column "offeredSince" bigint;
alter table venues add column "pausedAt" bigint;
alter table venues add column "pauseKeptAt" bigint;
alter table venues add column "lastNightUntil" bigint;
alter table venues add column "reviewAt" bigint;
alter table venues add column "closedAt" bigint;
alter table venues add column "closesAt" bigint;
update venues set "reviewAt" = 0;
update venues set "offeredSince" = "sessionStartedAt" where "offeredExits" > 0;
create index "venuesByReview" on venues ("reviewAt");
create index "venuesByClose" on venues ("dailyClose", "closesAt");

alter table doors add column "userId" text;
alter table doors add column "signedOffAt" bigint;
create table silences (
  "venueId" text not null, "deviceId" text not null, "from" bigint not null, "to" bigint not null
);
create index "silencesByEnd" on silences ("venueId", "to");

alter table events add column "refusedLater" integer;
create index "openRefusals" on events ("venueId", at) where "refusedOpen" > 0
`;
