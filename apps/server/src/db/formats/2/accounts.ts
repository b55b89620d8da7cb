export const ACCOUNTS = `
alter table venues add column "dailyClose" integer not null default 0;

alter table tokens add column scope text;
alter table members add column "passKind" text;
alter table members add column "expiresAt" bigint;
create table passes (
  id text primary key, "venueId" text not null, name text not null, code text not null unique,
  "createdBy" text not null, "deviceId" text
);
create index "passesByVenue" on passes ("venueId");

create table "signInLinks" (
  email text primary key, hash text not null unique, "expiresAt" bigint not null
)
`;
