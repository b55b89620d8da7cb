import type { Invite } from '@vqc/models';
import { formatDay } from '@vqc/ui/format';
import { roleNames } from '@vqc/ui/roles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { Copy, Figure } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { share } from '@/lib/share';
import { api } from '@/lib/stores';
import { inviteMessage } from '../invite-message';

interface InviteRowProps {
  invite: Invite;
  onChanged: () => void;
}

export function InviteRow({ invite, onChanged }: InviteRowProps): ReactNode {
  const { code, venueId, role, expiresAt } = invite;
  const venueName = useVenue(({ name }) => name);
  const withdraw = useAction(() => api.withdrawInvite({ id: venueId, code }));
  return (
    <View className="border-edge gap-2 border-t pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow">
          <Figure selectable size="lg">
            {code}
          </Figure>
          <Copy tone="quiet" size="xs">
            {roleNames[role]} · until {formatDay(expiresAt)}
          </Copy>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          <IconButton
            icon="share"
            label={`Share ${code}`}
            onPress={() => share(inviteMessage(invite, venueName))}
          />
          <Button
            label="Withdraw"
            accessibilityLabel={`Withdraw ${code}`}
            busy={withdraw.busy}
            onPress={() => withdraw.run().then(onChanged)}
          />
        </View>
      </View>
      <Refusal error={withdraw.error} />
    </View>
  );
}
