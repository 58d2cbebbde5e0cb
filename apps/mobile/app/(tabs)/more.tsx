import { ROLE_LABELS } from '@hiring/shared/access';
import { serverApi } from '@hiring/shared/accounts';
import { dotted } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { LinkRows, type Link } from '@/components/settings/link-rows';
import { Avatar, Button, Headline, Page } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';
import { signOut } from '@/lib/sign-in';

const WORK: Link[] = [
  ['/headcount', 'bar-chart', 'Headcount', 'Budgets and seats by department'],
  ['/analytics', 'analytics', 'Analytics', 'Funnel, sources and time to hire'],
  ['/offers', 'document-text', 'Offers', 'From draft to signed'],
  ['/tasks', 'checkbox', 'My tasks', 'Onboarding that you own'],
];
const SETTINGS: Link = ['/settings', 'settings', 'Settings', 'You, your company and how it hires'];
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
