import { LOCKOUT_MESSAGES } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { Button, Txt } from '@/components/ui';
import { signOut } from '@/lib/sign-in';
import { AuthFrame } from './auth-frame';

export function WithoutCompany(): ReactElement {
  return (
    <AuthFrame title={LOCKOUT_MESSAGES.no_active_membership}>
      <Txt>
        You are not an active member of any company here. Ask your company&apos;s admin to invite you, or to
        restore your access.
      </Txt>
      <Button label="Sign out" onPress={signOut} />
    </AuthFrame>
  );
}
