import { DELETION_DUE_DAYS, privacyApi } from '@hiring/shared/deletion';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { AskDeletionForm } from '@/components/privacy/ask-deletion-form';
import { buttonStyle } from '@/components/ui/controls';
import { Panel, Shell } from '@/components/ui/shell';
import { serverApi } from '@/lib/server-api';

export const metadata: Metadata = { title: 'Delete your data' };

export default async function PrivacyPage(props: {
  params: Promise<{ slug: string }>;
}): Promise<ReactElement> {
  const params = await props.params;
  const { companyName } = await serverApi.call(privacyApi.company, { params });
  return (
    <Shell
      kicker={companyName}
      title="Delete your data"
      lead={`Once you confirm by email, your details, files and messages are deleted within ${DELETION_DUE_DAYS} days.`}
    >
      <Panel>
        <AskDeletionForm slug={params.slug} />
      </Panel>
      <a href={`/careers/${params.slug}`} className={buttonStyle('plain')}>
        See open jobs
      </a>
    </Shell>
  );
}
