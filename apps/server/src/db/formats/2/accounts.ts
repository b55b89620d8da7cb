export const ACCOUNTS = `
alter table venues add column "dailyClose" integer not null default 0
`;
