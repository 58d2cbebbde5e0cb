'use client';

import { isRefusal } from '@hiring/shared/api';
import { signingApi, type SigningPage } from '@hiring/shared/offers';
import { useState, type ReactElement } from 'react';
import { api } from '../../lib/api';
import { Callout, Panel, Shell } from '../ui/shell';
import { DeclineForm } from './decline-form';
import { LetterPanel } from './letter-panel';
import { OfferSummary } from './offer-summary';
import { Outcome } from './outcome';
import { SignForm } from './sign-form';
import { useViewed } from './use-viewed';
import { WhatChanged } from './what-changed';

interface OfferPageProps {
  initial: SigningPage;
  /** Absent on staff's read-only copy. */
  token?: string;
}

export function OfferPage({ initial, token }: OfferPageProps): ReactElement {
  const [page, setPage] = useState(initial);
  const { state, letter, companyName } = page;
  useViewed(state === 'open' ? token : undefined);

  /** Shows how the offer stands after an answer, which may be that it was closed meanwhile. */
  async function answer(call: Promise<SigningPage>): Promise<void> {
    try {
      setPage(await call);
    } catch (error) {
      if (!token || !isRefusal(error) || ![409, 410].includes(error.status)) throw error;
      const current = await api.call(signingApi.read, { params: { token } });
      if (current.state === 'open') throw error;
      setPage(current);
    }
  }

  const copyNotice = !token && (
    <Callout tone="waiting">This is a read-only copy of what the candidate sees.</Callout>
  );
  if (state !== 'open' || !letter) {
    return (
      <Outcome page={page} isNews={page !== initial}>
        {copyNotice}
      </Outcome>
    );
  }

  return (
    <Shell
      kicker={companyName}
      title="Your offer"
      lead={
        <>
          For <bdi>{letter.candidateName}</bdi>
        </>
      }
    >
      {copyNotice}
      <OfferSummary letter={letter} />
      {letter.message && (
        <Panel>
          <blockquote dir="auto" className="border-accent border-s-4 ps-4 whitespace-pre-line">
            {letter.message}
          </blockquote>
        </Panel>
      )}
      <WhatChanged changes={letter.changes} />
      <LetterPanel letter={letter} />
      <fieldset
        id="answer"
        tabIndex={-1}
        disabled={!token}
        className="flex min-w-0 flex-col gap-4 outline-none"
      >
        <SignForm
          requiresCode={letter.requiresCode}
          onSendCode={() => api.call(signingApi.sendCode, { params: { token: token ?? '' } })}
          onSign={(body) => answer(api.call(signingApi.sign, { params: { token: token ?? '' }, body }))}
        />
        <DeclineForm
          companyName={companyName}
          onDecline={(body) => answer(api.call(signingApi.decline, { params: { token: token ?? '' }, body }))}
        />
      </fieldset>
    </Shell>
  );
}
