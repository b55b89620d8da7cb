import { formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { QrCamera } from '@/components/qr-camera';
import { Screen } from '@/components/screen';
import { BAR_GROWTH, Prose, TextGrowth } from '@/components/text';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useConnection, useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { ManualEntry } from './components/manual-entry';
import { PartySheet } from './components/party-sheet';
import { ScanResultScreen } from './components/scan-result-screen';
import { useOccupancy } from './use-occupancy';
import { useScanner } from './use-scanner';

export function ScanRoute(): ReactNode {
  const { id, name } = useVenue(({ id, name }) => ({ id, name }));
  const scanner = useScanner();
  const { checking, scan, admitted, check } = useStore(scanner);
  const offline = useConnection() === 'offline';
  const occupancy = useOccupancy();
  const [correcting, setCorrecting] = useState(false);
  const showsResult = checking || scan !== null;
  useKeepAwake();

  const partySheet = correcting && (
    <PartySheet scanner={scanner} onClose={() => setCorrecting(false)} />
  );

  return (
    <Screen
      title="Scan"
      label={name}
      back={venuePath(id, 'queue')}
      footer={<ManualEntry scanner={scanner} />}
    >
      {offline && <Banner icon="offline" message="No connection. Tickets cannot be checked." />}
      <QrCamera
        paused={checking || correcting}
        fallback="Type the ticket's number and last four characters below."
        onCode={(token) => check({ token })}
      />
      <TextGrowth value={BAR_GROWTH}>
        <Badge
          label={occupancy.words}
          tone={occupancy.over ? 'stop' : 'live'}
          icon={occupancy.over ? 'warning' : 'door'}
          className="self-center"
        />
        {admitted && (admitted.partySize ?? 1) > 1 && (
          <View className="rounded-control border-edge bg-card flex-row flex-wrap items-center justify-between border pl-3">
            <Prose>{`${formatTicketNumber(admitted.number ?? 0)}: ${admitted.partySize} in`}</Prose>
            <Button label="Fewer came" variant="plain" onPress={() => setCorrecting(true)} />
          </View>
        )}
      </TextGrowth>
      {!showsResult && partySheet}
      {showsResult && (
        <ScanResultScreen scanner={scanner} held={correcting} onCorrect={() => setCorrecting(true)}>
          {partySheet}
        </ScanResultScreen>
      )}
    </Screen>
  );
}
