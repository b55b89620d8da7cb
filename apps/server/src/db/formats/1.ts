export const FORMAT_1 = `
create table users (
  id text primary key, email text not null unique, "proUntil" bigint, "createdAt" bigint not null
);
create table "signInCodes" (
  email text primary key, hash text not null, guesses integer not null, "expiresAt" bigint not null
);
create table tokens (
  hash text primary key, kind text not null, "ownerId" text not null, "expiresAt" bigint not null
);
create index "tokensByOwner" on tokens ("ownerId");
create index "tokensByExpiry" on tokens ("expiresAt");
create table purchases (hash text primary key, "userId" text not null, "expiresAt" bigint not null);

create table venues (
  id text primary key, name text not null, "maxCapacity" integer not null,
  "groupSize" integer not null, "arrivalWindowMin" integer not null, "timeZone" text not null,
  "dayStartHour" integer not null, "maxPartySize" integer not null, "queueOpen" integer not null,
  "queueBelowCapacity" integer not null, "autoCall" integer not null,
  "joinCode" text not null unique, "boardKey" text not null unique, "holderId" text not null,
  "createdAt" bigint not null,
  "sessionId" text not null, "sessionStartedAt" bigint not null, "recountedAt" bigint,
  "lastRefusedAt" bigint, "offeredExits" integer not null, "historyVersion" bigint not null,
  "lineVersion" bigint not null, "lastSeq" bigint not null, "lastNumber" integer not null,
  "lastGroupNo" integer not null, "lineEndedSeq" bigint not null, "callTimes" text not null,
  "autoCallPausedUntil" bigint, "dueAt" bigint
);
create index "venuesByHolder" on venues ("holderId");
create index "venuesByDue" on venues ("dueAt");
create table counters (
  "venueId" text primary key, version bigint not null, present bigint not null,
  entries bigint not null, exits bigint not null
);
create table capacities (
  "venueId" text not null, at bigint not null, "maxCapacity" integer not null,
  primary key ("venueId", at)
);

create table members (
  id text primary key, "venueId" text not null, "userId" text not null, role text not null,
  status text not null, "roleSince" bigint not null, "lastSeenAt" bigint not null,
  version bigint not null, unique ("venueId", "userId")
);
create index "membersByUser" on members ("userId");
create table invites (
  code text primary key, "venueId" text not null, role text not null, "createdBy" text not null,
  "expiresAt" bigint not null, "usedBy" text
);
create index "invitesByVenue" on invites ("venueId");

create table doors (
  "venueId" text not null, "deviceId" text not null, name text, entries bigint not null,
  exits bigint not null, "lastContactAt" bigint not null, counting integer not null,
  marks text not null, version bigint not null, primary key ("venueId", "deviceId")
);
create table sessions (
  id text primary key, "venueId" text not null, "startedAt" bigint not null, "endedAt" bigint,
  entries bigint not null, exits bigint not null, peak bigint not null,
  "presentAtEnd" bigint not null, "recountedAt" bigint, "resetBy" text, amended integer not null,
  name text, note text
);
create index "sessionsByStart" on sessions ("venueId", "startedAt");
create table events (
  id text not null, "venueId" text not null, "sessionId" text not null, version bigint not null,
  at bigint not null, kind text not null, delta bigint not null, "curveDelta" bigint not null,
  "presentAfter" bigint not null, "deviceId" text not null, "userId" text not null,
  refused integer not null, "refusedOpen" integer not null, "undoneAt" bigint,
  late integer not null, primary key (id, "venueId")
);
create index "eventsByTime" on events ("venueId", at, version);

create table tickets (
  id text primary key, "venueId" text not null, "sessionId" text not null, seq bigint not null,
  number integer not null, "customerId" text, token text not null unique, status text not null,
  "partySize" integer not null, "pushTarget" text, "joinedAt" bigint not null, "calledAt" bigint,
  "groupNo" integer, "expiresAt" bigint, "endedAt" bigint, "expiryCause" text, "scanEventId" text,
  version bigint not null, unique ("venueId", seq)
);
create index "ticketsByVersion" on tickets ("venueId", version);
create index "ticketsByNumber" on tickets ("venueId", number, seq);
create index "ticketsByGuest" on tickets ("customerId", "venueId", seq);
create index "ticketsBySession" on tickets ("sessionId");
create index "liveTickets" on tickets ("venueId") where "endedAt" is null;
create index "linkedTickets" on tickets ("endedAt")
  where "customerId" is not null and "endedAt" is not null;

create table actions (
  id text not null, "venueId" text not null, kind text not null, outcome text not null,
  at bigint not null, primary key (id, "venueId")
);
create index "actionsByTime" on actions (at)
`;
