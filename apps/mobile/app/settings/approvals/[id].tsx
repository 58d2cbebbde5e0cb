import { policyApi } from '@hiring/shared/approvals';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PolicyEditor } from '@/components/approvals/policy-editor';
import { Loaded } from '@/components/ui';
import { useAll } from '@/lib/queries';

/** An id that is no policy's, such as `new`, starts one. */
export default function PolicyRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useAll(policyApi.list, {}, { fresh: true })} title="Approval policy">
      {(policies) => (
        <PolicyEditor policies={policies} policy={policies.find((policy) => policy.id === id)} />
      )}
    </Loaded>
  );
}
