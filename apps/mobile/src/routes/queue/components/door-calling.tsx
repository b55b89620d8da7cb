import { formatNumberRuns } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { useDoorParties } from '../use-door-parties';
import { LineContext, useLiveLine } from '../use-line';
import { CallButton } from './call-button';

function DoorPartyNotices(): ReactNode {
  return useDoorParties().map(({ label, tone, icon, tickets }) => {
    const numbers = formatNumberRuns(tickets.map(({ number }) => number));
    return <Banner key={label} compact tone={tone} icon={icon} message={`${label}: ${numbers}`} />;
  });
}

/** What a door needs of the line outside the Queue manager. */
export function DoorCalling(): ReactNode {
  return (
    <LineContext value={useLiveLine()}>
      <DoorPartyNotices />
      <View className="flex-row">
        <CallButton warns />
      </View>
    </LineContext>
  );
}
