import { authApi } from '@hiring/shared/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/auth-frame';
import { Button, Notice } from '@/components/ui';
import { goHome } from '@/lib/navigation';
import { useEntry } from '@/lib/sign-in';

// Mail scanners open links, so only a press signs in.
export default function MagicLinkRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const entry = useEntry(authApi.magicLink);
  return (
    <AuthFrame title="Welcome back" lead="This link signs you in once, on this device.">
      {entry.failure && <Notice tone="bad" message={entry.failure} />}
      <Button label="Sign in" busy={entry.busy} onPress={() => entry.enter({ body: { token } })} />
      {entry.failure && <Button look="plain" label="Back to sign in" onPress={goHome} />}
    </AuthFrame>
  );
}
