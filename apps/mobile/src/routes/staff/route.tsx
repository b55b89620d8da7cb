import type { Result } from '@vqc/api';
import type { ReplyOf } from '@vqc/models';
import { type ReactNode, useCallback, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Panes } from '@/components/panes';
import { ReachNotice } from '@/components/reach-notice';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { NotLoaded } from '@/components/states';
import { Prose } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { InviteRow } from './components/invite-row';
import { InviteSheet } from './components/invite-sheet';
import { MemberRow } from './components/member-row';
import { PassesCard } from './components/passes-card';

/** The stream carries no members, and whoever has just sent an invite is waiting to see it used. */
const REFRESH_MS = 10_000;

interface Staff extends ReplyOf<'listMembers'>, ReplyOf<'listInvites'>, ReplyOf<'listPasses'> {
  loadedAt: number;
}

async function loadStaff(id: string): Promise<Result<Staff>> {
  const [members, invites, passes] = await Promise.all([
    api.listMembers({ id }),
    api.listInvites({ id }),
    api.listPasses({ id }),
  ]);
  if (members[0]) return members;
  if (invites[0]) return invites;
  if (passes[0]) return passes;
  return [null, { ...members[1], ...invites[1], ...passes[1], loadedAt: api.serverNow() }];
}

export function StaffRoute(): ReactNode {
  const { id, name } = useVenueFields('id', 'name');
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
      {!data && <NotLoaded error={error} onRetry={reload} />}
      {data && <Refusal error={error} />}
      {data && (
        <Panes
          first={<PassesCard passes={data.passes} now={data.loadedAt} onChanged={reload} />}
          second={
            <>
              <Card label="Members">
                {data.members.map((member) => (
                  <MemberRow
                    key={member.id}
                    member={member}
                    proUserIds={data.proUserIds}
                    now={data.loadedAt}
                    onChanged={reload}
                  />
                ))}
              </Card>
              <Card label="Open invites">
                {data.invites.length === 0 && (
                  <Prose tone="quiet">
                    None. An invite sends the counter to someone's own phone.
                  </Prose>
                )}
                {data.invites[0] && !inviting && <ReachNotice url={data.invites[0].link} />}
                {data.invites.map((open) => (
                  <InviteRow key={open.code} invite={open} onChanged={reload} />
                ))}
              </Card>
            </>
          }
        />
      )}
      {inviting && <InviteSheet onCreated={reload} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
