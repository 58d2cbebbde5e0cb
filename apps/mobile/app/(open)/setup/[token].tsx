import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/auth-frame';
import { SetupForm } from '@/components/auth/setup-form';

export default function SetupRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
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
