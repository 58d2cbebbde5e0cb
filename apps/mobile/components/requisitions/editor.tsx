import { isRefusal } from '@hiring/shared/api';
import { dayIn, shiftDay } from '@hiring/shared/format';
import {
  blankTerms,
  changedTerms,
  requisitionApi,
  splitEdit,
  type Requisition,
  type Terms,
} from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, Loaded, Notice, Page, Section, TextField, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useMisstatement } from '@/lib/drafting/use-misstatement';
import { useMe, type Me } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { refreshAll, useAction } from '@/lib/queries';
import { baseOf } from '@/lib/requisitions/draft-saver';
import { useKeptDraft, type KeptDraft } from '@/lib/requisitions/kept-draft';
import { useDraft, type Draft } from '@/lib/requisitions/use-draft';
import { useOutlook } from '@/lib/requisitions/use-outlook';
import { useOverBudget } from '@/lib/requisitions/use-over-budget';
import { messageOf, showDone } from '@/lib/toast';
import { ChangeSheet } from './change-sheet';
import { ClashSheet } from './clash-sheet';
import { ApproverFields } from './fields/approver-fields';
import { ContractFields } from './fields/contract-fields';
import { DescriptionFields } from './fields/description-fields';
import { RoleFields } from './fields/role-fields';
import { TeamFields } from './fields/team-fields';
import { OverBudgetSheet } from './over-budget-sheet';

const USUAL_DAYS_TO_START = 60;
const NEEDS_APPROVAL =
  'More seats, higher pay, or another title, department, location or kind of contract needs approval. Other edits apply when you save.';
const CHANGE_WAITS =
  'A change is waiting for approval. Withdraw it before you ask for another. Edits that need no approval apply when you save.';
const PUBLISHED_AT_ONCE =
  'The description changes at once, so it should keep to the terms that are approved.';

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
  if (!isDirty) return base.id ? 'Draft saved' : 'Saves as you type';
  return failure && online ? `Not saved. ${messageOf(failure)}` : 'Kept on this device';
}

function EditorForm({ job, start }: { job: Requisition | undefined; start: KeptDraft }): ReactElement {
  const [isDraft] = useState(!job || job.status === 'draft');
  const draft = useDraft(start, isDraft, job?.version);
  const { form, base, save, catchUp, clash } = draft;
  const [isResumed] = useState(draft.isDirty);
  const online = useOnline();
  const misstatementIn = useMisstatement();
  const outlook = useOutlook(form.values, job);
  const [isAsking, setIsAsking] = useState(false);
  const { blocked, attempt } = useOverBudget();
  const submit = useAction(requisitionApi.submit, { done: 'Submitted for approval', refresh: false });
  // The description is published at once, so it is held to these terms and not to a change that must wait.
  const inForce = isDraft ? form.values : { ...base.terms, ...splitEdit(base.terms, form.values).atOnce };
  const proposed = changedTerms(inForce, form.values);

  /** Nobody submits terms that they have not seen. */
  function showNewer(error: unknown): never {
    if (isRefusal(error, 'stale_version')) catchUp();
    throw error;
  }

  function leave(id: string): void {
    setIsAsking(false);
    router.dismissTo(`/requisitions/${id}`);
    void refreshAll();
  }

  const send = (changeNote?: string): Promise<void> =>
    attempt(async (overriding) => {
      const { id = '', version } = await save(isDraft ? {} : { ...overriding, changeNote });
      if (isDraft) await submit.run({ params: { id }, body: { version, ...overriding } }).catch(showNewer);
      else showDone(proposed.length > 0 ? 'Sent for approval' : 'Saved');
      leave(id);
    });
  const finish = form.submit(async () => {
    const misstatement = misstatementIn(inForce);
    if (misstatement) {
      const message = proposed.length > 0 ? `${misstatement} ${PUBLISHED_AT_ONCE}` : misstatement;
      const yes = isDraft ? 'Submit anyway' : 'Save anyway';
      if (!(await confirm({ title: 'Check the description', message, yes, no: 'Keep editing' }))) return;
    }
    if (proposed.length > 0) setIsAsking(true);
    else await send();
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
    <Page title={job ? (isDraft ? 'Draft request' : 'Edit requisition') : 'New request'} footer={footer}>
      {isDraft && job?.rejectReason && (
        <Notice tone="bad" message={`Rejected last time: ${job.rejectReason}`} />
      )}
      {!isDraft && <Notice message={job?.change ? CHANGE_WAITS : NEEDS_APPROVAL} />}
      {isResumed && draft.isDirty && !(isDraft && job) && (
        <Notice tone="waiting" message="This is what you typed earlier. It is not saved yet." />
      )}
      <RoleFields form={form} budget={outlook.budget} isDraft={isDraft} />
      <ContractFields form={form} />
      <DescriptionFields form={form} facts={{ ...inForce, department: outlook.budget?.name }} />
      <TeamFields form={form} />
      <Section title="Approval">
        <Card>
          <TextField
            label="Justification"
            hint="For the approver. It is never published."
            multiline
            {...form.bind('justification')}
          />
          {isDraft && <ApproverFields form={form} preview={outlook.approvers} />}
        </Card>
      </Section>
      {isAsking && (
        <ChangeSheet
          {...{ form, proposed }}
          approved={base.terms}
          approvers={outlook.approvers}
          onSend={send}
          onClose={() => setIsAsking(false)}
        />
      )}
      {clash && <ClashSheet clash={clash} />}
      {blocked && base.id && (
        <OverBudgetSheet
          id={base.id}
          blocked={blocked}
          wanted={isDraft ? undefined : form.values}
          onAsked={leave}
        />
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
