import type { Pass, PassKind } from '@vqc/models';
import { formatDayAndTime } from '@vqc/ui/format';
import { passNames } from '@vqc/ui/roles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { useVenue } from '@/hooks/use-venue';
import { share } from '@/lib/share';
import { CodeToShare } from './code-to-share';

const advice: Record<PassKind, string> = {
  door: 'Scan it with the phone’s camera, or send the link. It works on one phone',
  sensor: 'Set it up here, or send the link to whoever installs it. It works for one sensor',
  display: 'Open the link on the screen. It works on one screen',
};

interface PassHandoutProps {
  pass: Pass;
  onClose: () => void;
}

/** How a pass that no device has taken yet gets to one. */
export function PassHandout({ pass, onClose }: PassHandoutProps): ReactNode {
  const venueName = useVenue(({ name }) => name);
  const { kind, code, link, expiresAt } = pass;
  if (!code || !link) return null;

  function setUpSensor(): void {
    onClose();
    router.push(`/sensor/${code}`);
  }

  const until = expiresAt ? `, until ${formatDayAndTime(expiresAt)}` : '';
  return (
    <>
      <CodeToShare of="pass" code={code} link={link} advice={`${advice[kind]}${until}.`} />
      <Button
        label="Share pass"
        icon="share"
        variant="primary"
        onPress={() => share(`${passNames[kind]} pass for ${venueName}: ${link}`)}
      />
      {kind === 'sensor' && <Button label="Set it up here" onPress={setUpSensor} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
}
