import type { PassKind, Role } from '@vqc/models';

export const roleNames: Record<Role, string> = { staff: 'Staff', admin: 'Administrator' };

export const roleAbilities: Record<Role, string> = {
  staff: 'Staff count, reset and run the queue.',
  admin: 'Administrators also change the venue, its staff and its plan.',
};

export const passNames: Record<PassKind, string> = {
  door: 'Door',
  sensor: 'Sensor',
  display: 'Display',
};

export const passAbilities: Record<PassKind, string> = {
  door: 'A phone scans it and can count, run the queue and scan tickets, with no email.',
  sensor: 'A turnstile, beam or script sends presses, until you remove it.',
  display: 'A screen shows how many are inside, until you remove it.',
};
