import { isRefusal } from '@hiring/shared/api';
import { privacyApi } from '@hiring/shared/deletion';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { ConfirmDeletion } from '@/components/privacy/confirm-deletion';
import { Panel, Shell } from '@/components/ui/shell';
import { serverApi } from '@/lib/server-api';

export const metadata: Metadata = { title: 'Delete your data', robots: { index: false } };

export default async function ErasePage(props: {
  params: Promise<{ token: string }>;
}): Promise<ReactElement> {
  const params = await props.params;
  const link = await serverApi.call(privacyApi.link, { params }).catch((error: unknown) => {
    if (!isRefusal(error, 'link_expired')) throw error;
  });
  if (!link) {
    return (
      <Shell title="This link no longer works">
        <Panel>
          <p>It has expired, or your data has already been deleted.</p>
          <p>If you had not confirmed yet, ask again from the company&apos;s careers page.</p>
        </Panel>
      </Shell>
    );
  }
  return (
    <Shell kicker={link.companyName} title="Delete your data">
      <Panel>
        <ConfirmDeletion token={params.token} link={link} />
      </Panel>
    </Shell>
  );
}
