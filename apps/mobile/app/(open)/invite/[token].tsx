import { ROLE_LABELS } from '@hiring/shared/access';
import { authApi } from '@hiring/shared/accounts';
import { dotted } from '@hiring/shared/format';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/auth-frame';
import { DeadLink } from '@/components/auth/dead-link';
import { NewPassword } from '@/components/auth/new-password';
import { Button, Loaded, Notice } from '@/components/ui';
import { isDenied } from '@/lib/cache';
import { useRead } from '@/lib/queries';
import { useEntry } from '@/lib/sign-in';

export default function InviteRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useRead(authApi.invitation, { params: { token } }, { fresh: true });
  const entry = useEntry(authApi.acceptInvite);
  const accept = (password?: string): Promise<void> => entry.enter({ body: { token, password } });
  const { data, error } = query;
  if (isDenied(error)) {
    return (
      <DeadLink advice="If you have already joined, sign in. Otherwise ask your admin for a new invitation." />
    );
  }
  return (
    <AuthFrame
      title={data ? `Join ${data.companyName}` : 'Your invitation'}
      lead={data && dotted(data.email, ROLE_LABELS[data.role])}
    >
      <Loaded query={query}>
        {({ hasPassword }) =>
          hasPassword ? (
            <>
              <Notice
                tone={entry.failure ? 'bad' : 'action'}
                message={
                  entry.failure ??
                  'You already have a password. It stays the same. To switch to your other companies, sign in with it afterwards.'
                }
              />
              <Button label="Join" busy={entry.busy} onPress={() => accept()} />
            </>
          ) : (
            <NewPassword action="Join" failure={entry.failure} onSave={accept} />
          )
        }
      </Loaded>
    </AuthFrame>
  );
}
