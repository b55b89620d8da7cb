import type { Role } from '@vqc/models';

export const roleNames: Record<Role, string> = { staff: 'Staff', admin: 'Administrator' };

export const roleAbilities: Record<Role, string> = {
  staff: 'Staff count, reset and run the queue.',
  admin: 'Administrators also change the venue, its staff and its plan.',
};
