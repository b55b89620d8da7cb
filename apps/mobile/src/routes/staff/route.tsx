import type { Result } from '@vqc/api';
import type { Invite, Member } from '@vqc/models';
import { type ReactNode, useCallback, useState } from 'react';
import { AdminOnly } from '@/components/admin-only';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Panes } from '@/components/panes';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { ErrorState, LoadingState } from '@/components/states';
import { Prose } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { InviteRow } from './components/invite-row';
import { InviteSheet } from './components/invite-sheet';
import { MemberRow } from './components/member-row';

/** The stream carries no members, and whoever has just sent an invite is waiting to see it used. */
const REFRESH_MS = 10_000;

interface Staff {
  members: Member[];
  invites: Invite[];
  loadedAt: number;
}

async function loadStaff(id: string): Promise<Result<Staff>> {
  const [[membersError, members], [invitesError, invites]] = await Promise.all([
    api.listMembers({ id }),
    api.listInvites({ id }),
  ]);
  if (membersError) return [membersError, null];
  if (invitesError) return [invitesError, null];
  return [null, { ...members, ...invites, loadedAt: api.serverNow() }];
}

export function StaffRoute(): ReactNode {
  return (
    <AdminOnly>
      <StaffScreen />
    </AdminOnly>
  );
}

function StaffScreen(): ReactNode {
  const { id, name } = useVenue(({ id, name }) => ({ id, name }));
  const { data, error, reload } = useFocusLoad(
    useCallback(() => loadStaff(id), [id]),
    REFRESH_MS,
  );
  const [inviting, setInviting] = useState(false);

  const invite = (
    <Button label="Invite" icon="plus" variant="primary" onPress={() => setInviting(true)} />
  );
  return (
    <Screen wide label={name} title="Staff" actions={invite}>
      {!data && error && <ErrorState error={error} onRetry={reload} />}
      {!data && !error && <LoadingState />}
      {data && <Refusal error={error} />}
      {data && (
        <Panes
          first={
            <Card label="Members">
              {data.members.map((member) => (
                <MemberRow key={member.id} member={member} now={data.loadedAt} onChanged={reload} />
              ))}
            </Card>
          }
          second={
            <Card label="Open invites">
              {data.invites.length === 0 && (
                <Prose tone="quiet">
                  None. An invite sends the counter to someone's own phone.
                </Prose>
              )}
              {data.invites.map((open) => (
                <InviteRow key={open.code} invite={open} onChanged={reload} />
              ))}
            </Card>
          }
        />
      )}
      {inviting && (
        <InviteSheet venueId={id} onCreated={reload} onClose={() => setInviting(false)} />
      )}
    </Screen>
  );
}
