import { serverApi } from '@hiring/shared/accounts';
import { invalid } from '@hiring/shared/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, TextField } from '@/components/ui';
import { backend } from '@/lib/api';
import { useSchemaForm } from '@/lib/form';
import { serverAddressSchema } from '@/lib/server-address';
import { setOrigin, useSession } from '@/lib/session';
import { AuthFrame } from './auth-frame';

const schema = z.object({ origin: serverAddressSchema(__DEV__) });

export function ServerChoice({ onDone }: { onDone: () => void }): ReactElement {
  const current = useSession((session) => session.origin);
  const form = useSchemaForm(schema, { origin: current });
  const save = form.submit(async ({ origin }) => {
    await backend
      .connect({ origin })
      .call(serverApi.about)
      .catch(() =>
        Promise.reject(
          invalid({ origin: 'No Hiring server answers there. Check the address and your connection.' }),
        ),
      );
    await setOrigin(origin);
    onDone();
  });
  return (
    <AuthFrame
      title="Your company's server"
      lead="It is the address at the start of the link in your invitation."
    >
      <TextField
        label="Server address"
        kind="url"
        placeholder="hiring.example.com"
        onSubmitEditing={save}
        {...form.bind('origin')}
      />
      <Button label="Continue" busy={form.busy} onPress={save} />
      {current !== '' && <Button look="link" label="Cancel" onPress={onDone} />}
    </AuthFrame>
  );
}
