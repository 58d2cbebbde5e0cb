'use client';

import { isRefusal, type Refusal } from '@hiring/shared/api';
import { formatInstant } from '@hiring/shared/format';
import { questionnaireApi, type AnswerPage, type Question } from '@hiring/shared/questionnaires';
import { useState, type ReactElement } from 'react';
import { api } from '@/lib/api';
import { useIsReady } from '@/lib/use-is-ready';
import { Button, Input, TextArea, Tick } from '@/components/ui/controls';
import { Callout, Panel, Shell } from '@/components/ui/shell';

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
  const isReady = useIsReady();
  const errors = refusal?.fields ?? {};

  async function submit(form: HTMLFormElement): Promise<void> {
    const given = new FormData(form);
    const answers = page.questions.map(({ id }) => ({
      questionId: id,
      value: (given.get(id) ?? '') as string,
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
      Array.from(form.querySelectorAll<HTMLInputElement>('[name]'))
        .find(({ name }) => error.fields[name])
        ?.focus();
    } finally {
      setSending(false);
    }
  }

  const deadline = `Please answer by ${formatInstant(page.expiresAt, page.timeZone)} time.`;
  return (
    <Shell kicker={page.companyName} title={page.title} lead={status === 'sent' && deadline}>
      {status === 'answered' && (
        <Panel>
          <Callout tone="good">Thank you. {page.companyName} has your answers.</Callout>
          <p>There is nothing more to do. You can close this page.</p>
        </Panel>
      )}
      {status === 'expired' && (
        <Callout tone="waiting">This link has expired. Reply to our email to ask for a new one.</Callout>
      )}
      {status === 'sent' && (
        <form
          className="flex flex-col gap-4"
          onSubmit={(event) => {
            event.preventDefault();
            void submit(event.currentTarget);
          }}
        >
          {page.questions.map((question) => (
            <Panel key={question.id}>
              <QuestionControl question={question} error={errors[question.id]} />
            </Panel>
          ))}
          {refusal && (
            <Callout tone="bad">
              {page.questions.some(({ id }) => errors[id]) ? 'Check the marked answers.' : refusal.message}
            </Callout>
          )}
          <Button type="submit" disabled={!isReady || sending}>
            {sending ? 'Sending…' : 'Send answers'}
          </Button>
        </form>
      )}
    </Shell>
  );
}
