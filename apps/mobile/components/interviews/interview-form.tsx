import { isRefusal } from '@hiring/shared/api';
import type { StageKind } from '@hiring/shared/candidates';
import { dayIn, formatIn, instantAt, listed, shiftDay } from '@hiring/shared/format';
import {
  interviewApi,
  interviewTermsSchema,
  slotSchema,
  type Conflict,
  type Interview,
  type InterviewTerms,
} from '@hiring/shared/interviews';
import { useState, type ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  FormPage,
  Headline,
  InstantField,
  MembersField,
  Notice,
  TextField,
  Toggle,
  Txt,
} from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSettled } from '@/lib/debounce';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { goBack } from '@/lib/navigation';
import { useAction, useRead } from '@/lib/queries';

const DURATIONS = [15, 30, 45, 60, 90, 120, 180, 240];

function describe({ memberName, kind, start, end }: Conflict, zone: string): string {
  const pattern = dayIn(start, zone) === dayIn(end, zone) ? 'HH:mm' : 'd MMM HH:mm';
  const span = `${formatIn(start, zone, pattern)}–${formatIn(end, zone, pattern)}`;
  return `${memberName} ${kind === 'busy' ? 'is busy' : 'has another interview'} ${span}`;
}

interface InterviewFormProps {
  about: Pick<Interview, 'applicationId' | 'candidateName' | 'requisitionTitle'> & { stageKind?: StageKind };
  /** The interview to change, if this is not a new one. */
  interview?: Interview;
}

export function InterviewForm({ about, interview }: InterviewFormProps): ReactElement {
  const { timeZone } = useMe();
  const { applicationId, candidateName, requisitionTitle } = about;
  const form = useSchemaForm(interviewTermsSchema, {
    start:
      interview?.start ??
      instantAt(shiftDay(dayIn(new Date(), timeZone), 1), '10:00', timeZone).toISOString(),
    durationMin: interview?.durationMin ?? 45,
    interviewerIds: interview?.interviewerIds ?? [],
    location: interview?.location ?? '',
  });
  const [addToTeam, setAddToTeam] = useState(false);
  const schedule = useAction(interviewApi.schedule, { done: 'Interview scheduled' });
  const reschedule = useAction(interviewApi.reschedule, { done: 'Interview updated' });

  const slot = useSettled(slotSchema.safeParse(form.values).data ?? null);
  const check = useRead(
    interviewApi.check,
    {
      body: {
        start: '',
        durationMin: 0,
        interviewerIds: [],
        ...slot,
        applicationId,
        interviewId: interview?.id,
      },
    },
    { enabled: slot !== null && !form.busy, fresh: true, keepPrevious: true },
  );
  const { conflicts = [], outsiders = [] } = (slot && check.data) ?? {};
  const outsiderNames = listed(outsiders.map(({ name }) => name));
  const isPast = slot !== null && new Date(slot.start) < new Date();

  async function save(terms: InterviewTerms, confirmed = false): Promise<void> {
    const body = { ...terms, addToTeam: addToTeam && outsiders.length > 0, confirm: confirmed };
    try {
      await (interview
        ? reschedule.run({ params: { id: interview.id }, body })
        : schedule.run({ body: { ...body, applicationId } }));
      goBack();
    } catch (error) {
      if (!isRefusal(error, 'interview_conflict')) throw error;
      const message = (error.details.conflicts as Conflict[])
        .map((each) => describe(each, timeZone))
        .join('\n');
      if (
        await confirm({ title: 'Save despite the conflict?', message, yes: 'Save anyway', no: 'Change time' })
      ) {
        await save(terms, true);
      }
    }
  }

  const durations = [...new Set([...DURATIONS, form.values.durationMin])].map((value) => ({
    value,
    label: `${value} minutes`,
  }));
  return (
    <FormPage
      needs="recruit"
      title={interview ? 'Reschedule interview' : 'Schedule interview'}
      form={form}
      saveLabel={interview ? 'Save changes' : 'Schedule and invite'}
      onSave={(terms) => save(terms)}
    >
      <Headline title={candidateName} detail={requisitionTitle} />
      {about.stageKind === 'rejected' && (
        <Notice
          tone="waiting"
          message="This application is rejected. You can record a past interview, or move it back to invite them."
        />
      )}
      <Card>
        <InstantField
          label="Date"
          hint={
            isPast
              ? 'This time has passed. An interview that is over is recorded without invitations.'
              : undefined
          }
          {...form.bind('start')}
        />
        <ChoiceField label="Duration" options={durations} {...form.bind('durationMin')} />
        <MembersField label="Interviewers" {...form.bind('interviewerIds')} />
        {conflicts.length > 0 && (
          <Notice tone="waiting" message="Conflict at this time">
            {conflicts.map((conflict, index) => (
              <Txt key={index}>{describe(conflict, timeZone)}</Txt>
            ))}
          </Notice>
        )}
        {outsiders.length > 0 && (
          <>
            <Toggle
              label={`Add ${outsiderNames} to the hiring team`}
              value={addToTeam}
              onChange={setAddToTeam}
            />
            <Txt kind="quiet">
              {`They will then see ${requisitionTitle} with its pay, and all its candidates with their notes, documents and answers. Otherwise they are told only the time and place, and cannot give feedback.`}
            </Txt>
          </>
        )}
        <TextField
          label="Location or video link"
          hint={`${candidateName} and the interviewers get a calendar invitation by email.`}
          {...form.bind('location')}
        />
      </Card>
    </FormPage>
  );
}
