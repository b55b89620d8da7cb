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

alter table users add column "proLastDay" text;

alter table "signInCodes" rename to "formerCodes";
create table "signInCodes" (
  email text not null, asker text not null, hash text not null, guesses integer not null,
  strangers text not null, "expiresAt" bigint not null, primary key (email, asker)
);
insert into "signInCodes" select email, '', hash, guesses, '[]', "expiresAt" from "formerCodes";
drop table "formerCodes";
create table "signInLinks" (
  email text primary key, hash text not null unique, "expiresAt" bigint not null
)
`;
