'use client';

import { isRefusal } from '@hiring/shared/api';
import { DELETION_LINK_HOURS, privacyApi } from '@hiring/shared/deletion';
import type { ReactElement } from 'react';
import { api } from '@/lib/api';
import { Button, Input } from '@/components/ui/controls';
import { Callout } from '@/components/ui/shell';
import { useIsReady } from '@/lib/use-is-ready';
import { usePress } from '@/lib/use-press';

export function AskDeletionForm({ slug }: { slug: string }): ReactElement {
  const { result: askedFor, error, busy, press } = usePress<string>();
  const isReady = useIsReady();
  const emailError = isRefusal(error) ? error.fields.email : undefined;
  return (
    <form
      noValidate
      className="flex flex-col gap-4"
      onSubmit={(event) => {
        event.preventDefault();
        const email = new FormData(event.currentTarget).get('email') as string;
        press(() => api.call(privacyApi.ask, { params: { slug }, body: { email } }).then(() => email));
      }}
    >
      <Input
        label="The email you applied with"
        name="email"
        type="email"
        autoComplete="email"
        error={emailError}
      />
      {error && !emailError && <Callout tone="bad">{error.message}</Callout>}
      {askedFor && (
        <Callout tone="good">
          If we hold anything for {askedFor}, a link is on its way there. It works for {DELETION_LINK_HOURS}{' '}
          hours.
        </Callout>
      )}
      <Button type="submit" disabled={!isReady || busy}>
        Email me a link
      </Button>
    </form>
  );
}
