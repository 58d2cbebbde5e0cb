import { counted, formatDay, listed } from '@hiring/shared/format';
import { yearlyCost, type Requisition } from '@hiring/shared/requisitions';
import { EDUCATION_LABELS, EMPLOYMENT_LABELS, PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RichTextView } from '@/components/editor/rich-text-view';
import {
  Avatar,
  Button,
  Card,
  Chip,
  Divider,
  Facts,
  ListRow,
  Row,
  RowsCard,
  Section,
  Txt,
} from '@/components/ui';
import { useMe } from '@/lib/me';
import { costText, payRange, placeText } from '@/lib/requisitions/wording';
import { FilledMeter } from './requisition-card';

interface Props {
  job: Requisition;
}

export function TermsCard({ job }: Props): ReactElement {
  const { locale } = useMe();
  return (
    <Card>
      <Facts
        facts={[
          ['Seats', `${job.headcount}, ${EMPLOYMENT_LABELS[job.employmentType].toLowerCase()}`],
          ['Department', job.departmentName],
          ['Where', placeText(job)],
          ['Start', job.targetStartDate && formatDay(job.targetStartDate)],
          [`Pay ${PAY_PERIOD_LABELS[job.payPeriod]}`, payRange(job, locale)],
          ['Yearly cost', costText(yearlyCost(job), job.currency, locale)],
          ['Deadline', job.deadline && formatDay(job.deadline)],
          ['Replaces', job.replacesName],
          ['Careers page', job.listed ? !job.publishPay && 'Without the pay range' : 'Not listed'],
        ]}
      />
    </Card>
  );
}

export function PipelineCard({ job }: Props): ReactElement {
  const show = (stageId?: string) => () =>
    router.navigate({ pathname: '/candidates', params: { requisitionId: job.id, stageId } });
  const all = job.applicants !== null && (
    <Button look="link" label={counted(job.applicants, 'candidate')} onPress={show()} />
  );
  return (
    <Card title={`${job.filled} of ${job.headcount} filled`} aside={all}>
      <FilledMeter job={job} />
      {job.stages.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {job.stages.map(({ id, name, count }) => (
            <Chip key={id} label={`${name} ${count}`} onPress={show(id)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function DescriptionCard({ job }: Props): ReactElement {
  return (
    <Card title="Job description">
      {job.descriptionHtml ? (
        <RichTextView html={job.descriptionHtml} />
      ) : (
        <Txt color="quiet">Not written yet.</Txt>
      )}
      <Divider />
      <Facts
        facts={[
          ['Experience', job.minYears > 0 ? `${counted(job.minYears, 'year')} or more` : 'No minimum'],
          ['Education', job.educationLevel === 'none' ? 'No minimum' : EDUCATION_LABELS[job.educationLevel]],
          ['Required skills', listed(job.requiredSkills)],
        ]}
      />
    </Card>
  );
}

export function TeamCard({ job }: Props): ReactElement | null {
  if (job.team.length === 0) return null;
  return (
    <Section title="Hiring team">
      <RowsCard>
        {job.team.map(({ id, name, part }) => (
          <ListRow key={id} title={name ?? ''} detail={part} lead={<Avatar name={name ?? ''} size={40} />} />
        ))}
      </RowsCard>
    </Section>
  );
}
