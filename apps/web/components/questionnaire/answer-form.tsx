'use client';

import { isRefusal, type Refusal } from '@hiring/shared/api';
import { formatInstant } from '@hiring/shared/format';
import { questionnaireApi, type AnswerPage, type Question } from '@hiring/shared/questionnaires';
import { useState, type ReactElement } from 'react';
import { api } from '../../lib/api';
import { Button, Input, TextArea, Tick } from '../ui/controls';
import { Callout, Panel, Shell } from '../ui/shell';

function QuestionControl({ question, error }: { question: Question; error?: string }): ReactElement {
  const { id: name, label, type, options } = question;
  if (type === 'text') return <TextArea {...{ name, label, error }} maxLength={5000} />;
  if (type === 'number') return <Input {...{ name, label, error }} inputMode="decimal" autoComplete="off" />;
  return (
    <fieldset>
      <legend className="text-title text-sm font-bold">{label}</legend>
      {options?.map((option) => (
        <Tick key={option} type="radio" name={name} value={option} label={option} />
      ))}
      <p aria-live="polite" className="text-bad text-sm empty:hidden">
        {error}
      </p>
    </fieldset>
  );
}

export function AnswerForm({ token, page }: { token: string; page: AnswerPage }): ReactElement {
  const [status, setStatus] = useState(page.status);
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const errors = refusal?.fields ?? {};

  async function submit(form: FormData): Promise<void> {
    const answers = page.questions.map(({ id }) => ({
      questionId: id,
      value: (form.get(id) ?? '') as string,
    }));
    const { locale } = new Intl.NumberFormat().resolvedOptions();
    setSending(true);
    try {
      await api.call(questionnaireApi.answer, { params: { token }, body: { answers, locale } });
      setStatus('answered');
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code === 'already_answered') setStatus('answered');
      setRefusal(error);
    } finally {
      setSending(false);
    }
  }

  const deadline = `Please answer by ${formatInstant(page.expiresAt, page.timeZone)} time.`;
  return (
    <Shell kicker={page.companyName} title={page.title} lead={status === 'sent' && deadline}>
      {status === 'answered' && (
        <Callout tone="good">Thank you. {page.companyName} has your answers.</Callout>
      )}
      {status === 'expired' && (
        <Callout tone="waiting">This link has expired. Reply to our email to ask for a new one.</Callout>
      )}
      {status === 'sent' && (
        <form
          method="post"
          className="flex flex-col gap-4"
          onSubmit={(event) => {
            event.preventDefault();
            void submit(new FormData(event.currentTarget));
          }}
        >
          {page.questions.map((question) => (
            <Panel key={question.id}>
              <QuestionControl question={question} error={errors[question.id]} />
            </Panel>
          ))}
          {refusal && (
            <Callout tone="bad">
              {page.questions.some(({ id }) => errors[id])
                ? 'Check the answers marked above.'
                : refusal.message}
            </Callout>
          )}
          <Button type="submit" disabled={sending}>
            {sending ? 'Sending…' : 'Send answers'}
          </Button>
        </form>
      )}
    </Shell>
  );
}
