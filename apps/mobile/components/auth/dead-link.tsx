import type { ReactElement } from 'react';
import { Button, Txt } from '@/components/ui';
import { goHome } from '@/lib/navigation';
import { AuthFrame } from './auth-frame';

export function DeadLink({ advice }: { advice: string }): ReactElement {
  return (
    <AuthFrame title="This link no longer works">
      <Txt>{advice}</Txt>
      <Button label="Go to sign in" onPress={goHome} />
    </AuthFrame>
  );
}
