import { formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/banner';
import { QrCamera } from '@/components/qr-camera';
import { Screen } from '@/components/screen';
import { BAR_GROWTH, TextGrowth } from '@/components/text';
import { useDoorDuty } from '@/hooks/use-door-duty';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useConnection, usePresses, useVenueFields } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { ScannerKeys } from '@/platform/scanner-keys';
import { DoorCalling } from '@/routes/queue/components/door-calling';
import { CountKeys } from './components/count-keys';
import { LastParty } from './components/last-party';
import { ManualEntry } from './components/manual-entry';
import { ScanOutcome } from './components/scan-outcome';
import { useScanner } from './use-scanner';

export function ScanRoute(): ReactNode {
  const { id, name } = useVenueFields('id', 'name');
  const scanner = useScanner();
  const { checking, question, check } = useStore(scanner);
  const offline = useConnection() === 'offline';
  const unsent = usePresses(({ pending }) => (offline ? pending.length : 0));
  const pendingNote = unsent > 0 ? ` ${formatQuantity(unsent, 'press', 'presses')} pending.` : '';
  const onCode = (token: string): Promise<void> => check({ token });
  useKeepAwake();
  useDoorDuty();

  return (
    <Screen
      title="Scan"
      label={name}
      back={venuePath(id, 'queue')}
      footer={<ManualEntry scanner={scanner} />}
    >
      {offline && (
        <Banner
          icon="offline"
          message={`No connection. Tickets cannot be checked.${pendingNote}`}
        />
      )}
      <View className="grow gap-2">
        <QrCamera
          offersTorch
          paused={checking || question !== null}
          fallback="Type the ticket's number and last four characters below."
          onCode={onCode}
        />
        <TextGrowth value={BAR_GROWTH}>
          <LastParty scanner={scanner} />
          <CountKeys />
          <DoorCalling />
        </TextGrowth>
      </View>
      <ScannerKeys onCode={onCode} />
      <ScanOutcome scanner={scanner} />
    </Screen>
  );
}
