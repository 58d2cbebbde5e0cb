import { authApi } from '@hiring/shared/accounts';
import type { ReactElement, ReactNode } from 'react';
import { SignIn } from '@/components/auth/sign-in';
import { WithoutCompany } from '@/components/auth/without-company';
import { Button, NotLoaded, Page } from '@/components/ui';
import { useConnectionWatch } from '@/lib/connection-watch';
import { IdentityContext } from '@/lib/me';
import { useNoteReplay } from '@/lib/notes/use-notes';
import { useRead } from '@/lib/queries';
import { useReminders } from '@/lib/reminders/use-reminders';
import { useSession } from '@/lib/session';
import { signOut } from '@/lib/sign-in';
import { useScriptsAhead } from './scripts-ahead';

function AwaitingIdentity(): ReactElement {
  const me = useRead(authApi.me, {}, { fresh: true });
  return (
    <Page>
      <NotLoaded query={me} />
      {me.isError && <Button look="plain" icon="log-out-outline" label="Sign out" onPress={signOut} />}
    </Page>
  );
}

/** Shows sign-in in a screen's place, so that a link from an email still ends on its screen. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const { token, identity, withoutCompany } = useSession();
  if (withoutCompany) return <WithoutCompany />;
  if (!token) return <SignIn />;
  if (!identity) return <AwaitingIdentity />;
  return (
    <IdentityContext key={identity.member.id} value={identity}>
      {children}
    </IdentityContext>
  );
}

/** Runs for as long as a member is signed in. */
function MemberWork(): null {
  useReminders();
  useNoteReplay();
  useScriptsAhead();
  return null;
}

/** What goes on behind every screen. */
export function Backstage(): ReactElement | null {
  useConnectionWatch();
  const { identity } = useSession();
  return (
    identity && (
      <IdentityContext key={identity.member.id} value={identity}>
        <MemberWork />
      </IdentityContext>
    )
  );
}
