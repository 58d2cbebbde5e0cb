'use client';

import { privacyApi, type DeletionConfirmation } from '@hiring/shared/deletion';
import { formatDay } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { api } from '@/lib/api';
import { Button } from '@/components/ui/controls';
import { Callout } from '@/components/ui/shell';
import { usePress } from '@/lib/use-press';

export function ConfirmDeletion({
  token,
  link,
}: {
  token: string;
  link: DeletionConfirmation;
}): ReactElement {
  const { result: { companyName, dueDay } = link, error, busy, press } = usePress<DeletionConfirmation>();
  if (dueDay) {
    return (
      <>
        <Callout tone="good">Your request is confirmed.</Callout>
        <p>
          {companyName} deletes your data by {formatDay(dueDay)}. No email follows, since your address goes
          too.
        </p>
      </>
    );
  }
  return (
    <>
      <p>
        {companyName} will delete your name and contact details, your CV and other files, messages, answers,
        interview notes and offers. Only anonymous counts stay.
      </p>
      <p>Any application that is under way ends with it. This cannot be undone.</p>
      {error && <Callout tone="bad">{error.message}</Callout>}
      <Button
        disabled={busy}
        onClick={() => press(() => api.call(privacyApi.confirm, { params: { token } }))}
      >
        Delete my data
      </Button>
    </>
  );
}
