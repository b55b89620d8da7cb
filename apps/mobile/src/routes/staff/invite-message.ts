import type { Invite } from '@vqc/models';

export function inviteMessage({ code, link, role }: Invite, venueName: string): string {
  const as = role === 'admin' ? 'an administrator' : 'staff';
  return `Join ${venueName} as ${as}: ${link}\nOr choose "I have an invite" in the app and type ${code}`;
}
