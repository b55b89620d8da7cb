import { createApi, type Result } from '@vqc/api';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/hooks/use-action';
import { account, serverUrl } from '@/lib/stores';

/** The origin of a typed or pasted address. Without a scheme it is HTTPS, never a quiet HTTP. */
function originOf(typed: string): string | null {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : null;
}

async function adopt(typed: string): Promise<Result<string>> {
  const origin = originOf(typed);
  const refuse = (message: string): Result<string> => [
    { status: 0, code: 'address', message },
    null,
  ];
  if (!origin) return refuse('Type an address like https://door.example.com');
  const [error] = await createApi({ baseUrl: () => origin, token: () => null }).health();
  if (error) return refuse(`No counter server answered at ${origin}`);
  account.changeServer(origin);
  return [null, origin];
}

/** Which server this phone talks to. A build with no address asks at once. */
export function ServerAddress(): ReactNode {
  const current = useStore(account, serverUrl);
  const [open, setOpen] = useState(!current);
  const [typed, setTyped] = useState(current);
  const change = useAction(adopt, () => setOpen(false));
  const save = (): unknown => change.run(typed);

  return (
    <Card>
      <LinkRow
        icon="screen"
        label="Server"
        hint={current || 'Not set'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Server" onClose={() => setOpen(false)}>
          <Field
            label="Server address"
            hint="The address that the venue opens in a browser."
            placeholder="https://door.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            error={change.error?.message}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <Button label="Use this server" variant="primary" busy={change.busy} onPress={save} />
        </Sheet>
      )}
    </Card>
  );
}
