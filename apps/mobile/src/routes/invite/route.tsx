import { isUnanswered } from '@vqc/api';
import { cleanCode } from '@vqc/rules';
import { roleAbilities, roleNames } from '@vqc/ui/roles';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { InviteCodeForm } from '@/components/invite-code-form';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { SignedIn } from '@/components/signed-in';
import { EmptyState, NotLoaded } from '@/components/states';
import { Prose } from '@/components/text';
import { usePass } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { venuePath } from '@/lib/paths';
import { account, api, venueList } from '@/lib/stores';

export function InviteRoute(): ReactNode {
  const code = cleanCode(useLocalSearchParams<{ code: string }>().code);
  const pass = usePass();
  return (
    <SignedIn
      venueId={pass?.venueId}
      otherwise={{ pathname: '/sign-in', params: { invite: code } }}
    >
      <Screen title="Join venue" back="/venues">
        {!pass && <Invitation code={code} />}
        {pass && (
          <EmptyState
            icon="mail"
            title="An invite needs an account"
            message={`Signing in ends the door pass ${pass.name} on this device.`}
          >
            <Button label="Sign in" variant="primary" onPress={account.signOut} />
          </EmptyState>
        )}
      </Screen>
    </SignedIn>
  );
}

interface InvitationProps {
  code: string;
}

function Invitation({ code }: InvitationProps): ReactNode {
  const email = useStore(account, ({ user }) => user?.email);
  const { data, error, reload } = useFocusLoad(
    useCallback(() => api.previewInvite({ code }), [code]),
  );
  const accept = useAction(api.acceptInvite, (venue) => {
    venueList.remember(venue);
    router.replace(venuePath(venue.id, 'counter'));
  });
  const join = (): unknown => accept.run({ code });

  if (error && !isUnanswered(error)) {
    return (
      <EmptyState
        icon="mail"
        tone="stop"
        title="This invite cannot be used"
        message={error.message}
      >
        <InviteCodeForm />
      </EmptyState>
    );
  }
  if (!data) return <NotLoaded error={error} onRetry={reload} />;
  return (
    <Card label="You are invited to" plainTitle title={data.venueName}>
      <Badge label={roleNames[data.role]} tone="live" icon="staff" className="self-start" />
      <Prose tone="quiet">{roleAbilities[data.role]}</Prose>
      <Prose tone="quiet">You join as {email}.</Prose>
      <Refusal error={accept.error} />
      {accept.error?.code === 'plan_limit' && (
        <Prose tone="quiet">Ask an administrator to upgrade. Your invite stays valid.</Prose>
      )}
      <Button label="Join venue" variant="primary" busy={accept.busy} onPress={join} />
      <Button label="Use another account" variant="plain" onPress={account.signOut} />
    </Card>
  );
}
