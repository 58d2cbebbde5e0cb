import type { Candidate } from '@hiring/shared/candidates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MoreMenu } from '@/components/ui';
import { MergeSheet } from './merge-sheet';

interface RecordMenuProps {
  candidate: Candidate;
  applicationId?: string;
  onApply: () => void;
}

export function RecordMenu({ candidate, applicationId, onApply }: RecordMenuProps): ReactElement | null {
  const [merging, setMerging] = useState(false);
  const { id, actions } = candidate;
  if (actions.every((action) => action === 'note')) return null;
  return (
    <>
      <MoreMenu
        items={[
          actions.includes('email') && {
            label: 'Write an email',
            icon: 'mail-outline',
            writes: true,
            onPress: () =>
              router.push({ pathname: '/emails/new', params: { candidateId: id, applicationId } }),
          },
          actions.includes('edit') && {
            label: 'Edit details',
            icon: 'create-outline',
            writes: true,
            onPress: () => router.push(`/candidates/${id}/edit`),
          },
          actions.includes('apply') && {
            label: 'Add to a requisition',
            icon: 'briefcase-outline',
            writes: true,
            onPress: onApply,
          },
          actions.includes('merge') && {
            label: 'Merge a duplicate',
            icon: 'git-merge-outline',
            writes: true,
            onPress: () => setMerging(true),
          },
          actions.includes('request_deletion') && {
            label: 'Request deletion',
            icon: 'trash-outline',
            danger: true,
            writes: true,
            onPress: () => router.push(`/settings/deletion/new?candidateId=${id}`),
          },
        ]}
      />
      {merging && <MergeSheet candidate={candidate} onClose={() => setMerging(false)} />}
    </>
  );
}
