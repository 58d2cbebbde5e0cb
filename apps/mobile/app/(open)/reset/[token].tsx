import { authApi } from '@hiring/shared/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/auth-frame';
import { NewPassword } from '@/components/auth/new-password';
import { useEntry } from '@/lib/sign-in';

export default function ResetRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const entry = useEntry(authApi.resetPassword);
  return (
    <AuthFrame title="Choose a new password" lead="You will be signed out everywhere else.">
      <NewPassword
        action="Save and sign in"
        failure={entry.failure}
        onSave={(password) => entry.enter({ body: { token, password } })}
      />
    </AuthFrame>
  );
}
