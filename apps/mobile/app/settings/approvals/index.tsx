import { policyApi } from '@hiring/shared/approvals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PolicyCard } from '@/components/approvals/policy-card';
import { Button, Loaded, Page, Txt } from '@/components/ui';
import { useAll } from '@/lib/queries';

export default function PoliciesRoute(): ReactElement {
  const add = (): void => router.push('/settings/approvals/new');
  return (
    <Page
      title="Approval policies"
      footer={<Button label="Add policy" icon="add" grow writes onPress={add} />}
    >
      <Txt color="quiet">
        {
          "Where no step of a policy applies, one person approves: the department's approver, or else whoever the requester picks."
        }
      </Txt>
      <Loaded
        query={useAll(policyApi.list)}
        empty={{
          icon: 'git-branch-outline',
          title: 'No policies yet',
          message: 'Add one to ask several people in turn, such as Finance for high pay.',
        }}
      >
        {(policies) => policies.map((policy) => <PolicyCard key={policy.id} policy={policy} />)}
      </Loaded>
    </Page>
  );
}
