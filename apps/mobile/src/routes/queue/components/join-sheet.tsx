import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Divider } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { QrCode } from '@/components/qr-code';
import { ReachNotice } from '@/components/reach-notice';
import { Sheet } from '@/components/sheet';
import { Figure, Label, Prose } from '@/components/text';
import { useVenueFields } from '@/hooks/use-venue';
import { share } from '@/lib/share';

interface JoinSheetProps {
  onClose: () => void;
}

export function JoinSheet({ onClose }: JoinSheetProps): ReactNode {
  const { joinCode, joinUrl, posterUrl, boardUrl } = useVenueFields(
    'joinCode',
    'joinUrl',
    'posterUrl',
    'boardUrl',
  );
  return (
    <Sheet title="Scan to join" onClose={onClose}>
      <QrCode value={joinUrl} size={248} label="QR to join the line" />
      <View className="items-center gap-0.5">
        <Label>Venue code</Label>
        <Figure selectable size="3xl" className="tracking-widest">
          {joinCode}
        </Figure>
        <Prose selectable tone="quiet" size="xs" className="max-w-full text-center">
          {joinUrl}
        </Prose>
      </View>
      <ReachNotice url={joinUrl} />
      <Divider />
      <LinkRow icon="share" label="Share the link" onPress={() => share(joinUrl)} />
      <LinkRow
        icon="print"
        label="Poster"
        hint="Prints on A4 or Letter"
        onPress={() => Linking.openURL(posterUrl)}
      />
      <LinkRow
        icon="screen"
        label="Now-calling board"
        hint="For a screen by the door"
        onPress={() => Linking.openURL(boardUrl)}
      />
      <LinkRow
        icon="copy"
        label="Share the board's link"
        hint="It needs no sign-in"
        onPress={() => share(boardUrl)}
      />
    </Sheet>
  );
}
