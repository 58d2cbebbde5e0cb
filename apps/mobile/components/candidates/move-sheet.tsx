import { applicationApi, moveSchema, stageApi } from '@hiring/shared/candidates';
import type { Move, Stage } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';
import { interviewApi } from '@hiring/shared/interviews';
import { useState, type ReactElement } from 'react';
import { ChipField, FormSheet, Loaded, Notice, Sheet, TextField } from '@/components/ui';
import { consequencesOf, nextStage, type Moving } from '@/lib/candidates/moves';
import { useSchemaForm } from '@/lib/form';
import { useAction, useAll } from '@/lib/queries';
import { showDone } from '@/lib/toast';
import { RejectionEmailFields } from './rejection-email-fields';

interface MoveSheetProps {
  applications: Moving[];
  rejecting?: boolean;
  onMoved?: () => void;
  onClose: () => void;
}

function MoveForm({
  stages,
  rejecting,
  onMoved,
  onClose,
  ...props
}: MoveSheetProps & { stages: Stage[] }): ReactElement {
  // The list behind the sheet changes as soon as the move is saved.
  const [applications] = useState(props.applications);
  const offered = stages.filter(({ id, kind }) =>
    rejecting ? kind === 'rejected' : applications.some(({ stageId }) => stageId !== id),
  );
  const form = useSchemaForm(moveSchema, {
    stageId: (rejecting ? offered[0] : nextStage(applications, stages))?.id ?? '',
    reason: '',
  });
  const { run } = useAction(applicationApi.moveMany);
  const to = offered.find(({ id }) => id === form.values.stageId);
  const rejects = to?.kind === 'rejected';
  const applicationIds = applications.map(({ id }) => id);
  const interviews = useAll(
    interviewApi.list,
    { query: { upcomingOf: applicationIds } },
    { enabled: rejects, fresh: true },
  );
  const warnings = consequencesOf(applications, to, {
    upcomingInterviews: interviews.data?.length ?? 0,
    emails: Boolean(form.values.email),
  });
  const from = stages.find(({ id }) => applications.every(({ stageId }) => stageId === id));
  const who =
    applications.length === 1 ? applications[0]?.candidateName : counted(applications.length, 'candidate');

  async function save({ stageId, reason, email }: Move): Promise<void> {
    await run({ body: { applicationIds, stageId, ...(rejects && { reason, email }) } });
    showDone(`Moved to ${to?.name}`);
    onMoved?.();
    onClose();
  }
  return (
    <FormSheet
      title={`${rejecting ? 'Reject' : 'Move'} ${who}`}
      lead={
        rejects ? 'They leave the pipeline. You can move them back later.' : from && `Now in ${from.name}.`
      }
      form={{ busy: form.busy, unsaved: form.unsaved && Boolean(form.values.reason || form.values.email) }}
      action={{
        label: rejects ? 'Reject' : to ? `Move to ${to.name}` : 'Move',
        disabled: !to || interviews.isLoading,
        onPress: form.submit(save),
      }}
      onClose={onClose}
    >
      {(!rejecting || offered.length > 1) && (
        <ChipField
          label="New stage"
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.bind('stageId')}
        />
      )}
      {warnings.map((message) => (
        <Notice key={message} tone={to?.kind === 'hired' ? 'action' : 'waiting'} message={message} />
      ))}
      {rejects && (
        <>
          <TextField
            label="Reason"
            hint="Optional. Only your team sees it."
            multiline
            style={{ minHeight: 64 }}
            {...form.bind('reason')}
          />
          <RejectionEmailFields form={form} />
        </>
      )}
    </FormSheet>
  );
}

export function MoveSheet(props: MoveSheetProps): ReactElement {
  const stages = useAll(stageApi.list);
  if (stages.data) return <MoveForm {...props} stages={stages.data} />;
  return (
    <Sheet title="Move" onClose={props.onClose}>
      <Loaded query={stages}>{() => null}</Loaded>
    </Sheet>
  );
}
