import { invalid, isRefusal } from '@hiring/shared/api';
import { dayIn, listed, shiftDay } from '@hiring/shared/format';
import {
  blankTerms,
  changedTerms,
  contradictions,
  gaps,
  requisitionApi,
  splitEdit,
  TERM_LABELS,
  type Requisition,
  type Terms,
} from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Loaded, Notice, Page, Section, TextField, Txt } from '@/components/ui';
import { useMe, type Me } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { refreshAll, useAction } from '@/lib/queries';
import { baseOf } from '@/lib/requisitions/draft-saver';
import { useKeptDraft, type KeptDraft } from '@/lib/requisitions/kept-draft';
import { useDraft, type Draft } from '@/lib/requisitions/use-draft';
import { useOutlook } from '@/lib/requisitions/use-outlook';
import { useOverBudget } from '@/lib/requisitions/use-over-budget';
import { messageOf, showDone } from '@/lib/toast';
import { ClashSheet } from './clash-sheet';
import {
  ApproverFields,
  DescriptionFields,
  PayFields,
  PeopleFields,
  ReasonFields,
  RoleFields,
} from './editor-sections';
import { OverBudgetSheet } from './over-budget-sheet';

const USUAL_DAYS_TO_START = 60;

function freshStart(me: Me, job: Requisition | undefined): KeptDraft {
  const terms: Terms = {
    ...blankTerms(me.company.currency),
    targetStartDate: shiftDay(dayIn(new Date(), me.timeZone), USUAL_DAYS_TO_START),
    hiringManagerId: me.role === 'recruiter' ? null : me.id,
    recruiterId: me.role === 'recruiter' ? me.id : null,
  };
  const base = job ? baseOf(job) : { version: 0, terms };
  return { base, terms: base.terms };
}

function savingText({ base, isDirty, failure }: Draft, online: boolean): string {
  if (!isDirty) return base.id ? 'Draft saved' : '';
  return failure && online ? `Not saved. ${messageOf(failure)}` : 'Kept on this device';
}

function EditorForm({ job, start }: { job: Requisition | undefined; start: KeptDraft }): ReactElement {
  const [isDraft] = useState(!job || job.status === 'draft');
  const draft = useDraft(start, isDraft, job?.version);
  const { form, base, save, catchUp, clash } = draft;
  const [isResumed] = useState(draft.isDirty);
  const online = useOnline();
  const outlook = useOutlook(form.values, job);
  const [changeNote, setChangeNote] = useState('');
  const { blocked, attempt } = useOverBudget();
  const submit = useAction(requisitionApi.submit, { done: 'Submitted for approval', refresh: false });
  const proposed = isDraft
    ? []
    : changedTerms(base.terms, { ...base.terms, ...splitEdit(base.terms, form.values).proposed });

  /** Nobody submits terms that they have not seen. */
  function showNewer(error: unknown): never {
    if (isRefusal(error, 'stale_version')) catchUp();
    throw error;
  }

  const finish = form.submit(async (terms) => {
    const problems = { ...gaps(terms), ...contradictions(terms) };
    if (Object.keys(problems).length > 0) throw invalid(problems);
    await attempt(async (overriding) => {
      const { id = '', version } = await save(isDraft ? {} : { ...overriding, changeNote });
      if (isDraft) await submit.run({ params: { id }, body: { version, ...overriding } }).catch(showNewer);
      else showDone(proposed.length > 0 ? 'Sent for approval' : 'Saved');
      router.dismissTo(`/requisitions/${id}`);
      void refreshAll();
    });
  });

  const mainLabel = isDraft ? 'Submit' : proposed.length > 0 ? 'Request change' : 'Save';
  const footer = (
    <>
      {isDraft ? (
        <Txt kind="quiet" color={draft.failure ? 'waiting' : 'quiet'} grow aria-live="polite">
          {savingText(draft, online)}
        </Txt>
      ) : (
        <Button
          label="Undo changes"
          look="plain"
          disabled={!draft.isDirty}
          onPress={() => form.reset(base.terms)}
        />
      )}
      <Button
        label={mainLabel}
        grow
        writes
        busy={form.busy}
        disabled={!isDraft && !draft.isDirty}
        onPress={finish}
      />
    </>
  );
  return (
    <Page title={job ? 'Edit requisition' : 'New request'} footer={footer}>
      {isDraft && job?.rejectReason && (
        <Notice tone="bad" message={`Rejected last time: ${job.rejectReason}`} />
      )}
      {!isDraft && (
        <Notice message="More seats, higher pay, or another title, department, location or kind of contract needs approval. Other edits apply when you save." />
      )}
      {isResumed && draft.isDirty && !(isDraft && job) && (
        <Notice tone="waiting" message="This is what you typed earlier. It is not saved yet." />
      )}
      <RoleFields form={form} budget={outlook.budget} />
      <PayFields form={form} />
      <DescriptionFields form={form} department={outlook.budget?.name} />
      <ReasonFields form={form} isDraft={isDraft} />
      <PeopleFields form={form} />
      {(isDraft || proposed.length > 0) && (
        <Section title="Approval">
          {!isDraft && (
            <Notice
              tone="waiting"
              message={`Needs approval: ${listed(proposed.map((name) => TERM_LABELS[name].toLowerCase()))}.`}
            />
          )}
          {!isDraft && (
            <TextField
              label="Why the change?"
              multiline
              maxLength={2000}
              value={changeNote}
              onChange={setChangeNote}
            />
          )}
          <ApproverFields form={form} preview={outlook.approvers} />
        </Section>
      )}
      {clash && <ClashSheet clash={clash} />}
      {blocked && base.id && (
        <OverBudgetSheet id={base.id} blocked={blocked} wanted={isDraft ? undefined : form.values} />
      )}
    </Page>
  );
}

/** Starts from what this device has kept, if anything, and else from the record or the defaults. */
export function RequisitionEditor({ job }: { job?: Requisition }): ReactElement {
  const me = useMe();
  return (
    <Loaded query={useKeptDraft(job?.id)}>
      {(kept) => <EditorForm job={job} start={kept ?? freshStart(me, job)} />}
    </Loaded>
  );
}
