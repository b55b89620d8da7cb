import { BOUNDS } from '@vqc/models/limits';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card, Divider } from '@/components/card';
import { Segmented } from '@/components/segmented';
import { Stepper } from '@/components/stepper';
import { Prose } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { device } from '@/lib/stores';
import { scannerNeedsSetting } from '@/platform/scanner-keys';
import { DoorNameField } from '@/routes/venue/door-name-field';

const buttonChoices = [
  { value: 'both', label: 'Both' },
  { value: 'plus', label: '+ only' },
  { value: 'minus', label: '− only' },
] as const;

const orientations = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'horizontal', label: 'Horizontal' },
] as const;

const themes = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function DeviceCard(): ReactNode {
  const { showPlus, showMinus, orientation, step, theme, hardwareScanner } = useStore(device);
  const onlyButton = showPlus ? 'plus' : 'minus';
  return (
    <Card label="This device" title="Counter buttons">
      <Prose tone="quiet" size="xs">
        These stay on this device. Other doors keep their own.
      </Prose>
      <Segmented
        label="Buttons"
        options={buttonChoices}
        value={showPlus && showMinus ? 'both' : onlyButton}
        onChange={(shown) =>
          device.setState({ showPlus: shown !== 'minus', showMinus: shown !== 'plus' })
        }
      />
      <Segmented
        label="Orientation"
        options={orientations}
        value={orientation}
        onChange={(chosen) => device.setState({ orientation: chosen })}
      />
      <Stepper
        label="Step"
        hint="People per press"
        {...BOUNDS.step}
        value={step}
        onChange={(chosen) => device.setState({ step: chosen })}
      />
      <Divider />
      <DoorNameField />
      <Segmented
        label="Theme"
        options={themes}
        value={theme}
        onChange={(chosen) => device.setState({ theme: chosen })}
      />
      {scannerNeedsSetting && (
        <Toggle
          label="Hardware scanner"
          hint="Takes its scans on Counter, Queue and Scan."
          value={hardwareScanner}
          onChange={(wanted) => device.setState({ hardwareScanner: wanted })}
        />
      )}
    </Card>
  );
}
