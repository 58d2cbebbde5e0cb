import { isRefusal } from '@hiring/shared/api';
import { signingApi } from '@hiring/shared/offers';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { OfferPage } from '../../../../components/signing/offer-page';
import { Callout, Shell } from '../../../../components/ui/shell';
import { serverApi } from '../../../../lib/server-api';

export const metadata: Metadata = { title: 'Copy of an offer', robots: { index: false } };

export default async function CopyRoute({
  params,
}: {
  params: Promise<{ ticket: string }>;
}): Promise<ReactElement> {
  const copy = await serverApi.call(signingApi.copy, { params: await params }).catch((error: unknown) => {
    if (isRefusal(error, 'link_expired')) return error.message;
    throw error;
  });
  if (typeof copy !== 'string') return <OfferPage initial={copy} />;
  return (
    <Shell title="Read-only copy">
      <Callout tone="waiting">{copy}</Callout>
    </Shell>
  );
}
