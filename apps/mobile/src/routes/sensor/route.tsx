import type { Result } from '@vqc/api';
import { cleanCode } from '@vqc/rules';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { share } from '@/lib/share';
import { api, device, serverUrl } from '@/lib/stores';

async function fetchCommand(code: string): Promise<Result<string>> {
  // The same on each try from here, and yet no door's own id.
  const deviceId = `sensor-${device.getState().deviceId.slice(0, 8)}-${code.slice(0, 4)}`;
  const [error, pass] = await api.acceptPass({ code, deviceId, kind: 'sensor' });
  if (error) return [error, null];
  const headers = `-H 'Authorization: Bearer ${pass.token}' -H 'Content-Type: application/json'`;
  const press = JSON.stringify({ kind: 'in', delta: 1, deviceId });
  return [null, `curl ${serverUrl()}/venues/${pass.venueId}/count ${headers} -d '${press}'`];
}

/** Trades a sensor pass's code for the request that its turnstile or script is to send. */
export function SensorRoute(): ReactNode {
  const code = cleanCode(useLocalSearchParams<{ code: string }>().code);
  const [command, setCommand] = useState<string | null>(null);
  const { run, busy, error } = useAction(fetchCommand, setCommand);
  return (
    <Screen title="Sensor pass" back="/">
      {!command && (
        <Card>
          <Prose>
            A turnstile, beam or script counts by sending one web request for each person.
          </Prose>
          <Refusal error={error} />
          <Button label="Get the command" variant="primary" busy={busy} onPress={() => run(code)} />
        </Card>
      )}
      {command && (
        <Card label="Counts one person in">
          <Prose selectable strong size="xs">
            {command}
          </Prose>
          <Prose tone="quiet">{'For an exit, send "kind":"out" and "delta":-1.'}</Prose>
          <Banner
            tone="wait"
            message="Keep it now, and keep it secret. Once the sensor has counted, it is not shown again."
          />
          <Button
            label="Share command"
            icon="share"
            variant="primary"
            onPress={() => share(command)}
          />
        </Card>
      )}
    </Screen>
  );
}
