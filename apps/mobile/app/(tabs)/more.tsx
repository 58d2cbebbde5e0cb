import { ROLE_LABELS } from '@hiring/shared/access';
import { serverApi } from '@hiring/shared/accounts';
import { dotted } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { SETTINGS, WORK, type Link } from '@/components/navigation/places';
import { LinkRows } from '@/components/settings/link-rows';
import { Avatar, Button, Headline, Page } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';
import { signOut } from '@/lib/sign-in';

const DEMO_MAIL: Link = ['/demo-mail', 'mail', 'Outgoing mail', 'What the demo would have sent'];

export default function MoreRoute(): ReactElement {
  const { name, role, company } = useMe();
  const isDemo = useRead(serverApi.about).data?.demo;
  return (
    <Page>
      <Headline
        kicker={company.name}
        title="More"
        detail={dotted(name, ROLE_LABELS[role])}
        aside={<Avatar name={name} />}
      />
      <LinkRows title="Plan and follow" links={WORK} />
      <LinkRows title="Manage" links={isDemo ? [SETTINGS, DEMO_MAIL] : [SETTINGS]} />
      <Button look="plain" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Page>
  );
}
