import { serverApi } from '@hiring/shared/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/auth-frame';
import { DeadLink } from '@/components/auth/dead-link';
import { SetupForm } from '@/components/auth/setup-form';
import { useRead } from '@/lib/queries';

export default function SetupRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const server = useRead(serverApi.about, {}, { fresh: true }).data;
  if (server?.needsSetup === false)
    return <DeadLink advice="This server is already set up. Sign in, or ask its admin to invite you." />;
  return (
    <AuthFrame
      isLong
      title="Set up your company"
      lead="You become its first admin, and can change all of this later."
    >
      <SetupForm token={token} />
    </AuthFrame>
  );
}
