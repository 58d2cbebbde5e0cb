import { counted, formatDay, listed } from '@hiring/shared/format';
import { yearlyCost, type Requisition } from '@hiring/shared/requisitions';
import { readBlocks } from '@hiring/shared/rich-text';
import { EDUCATION_LABELS, EMPLOYMENT_LABELS, PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import { useState, type ReactElement } from 'react';
import { RichTextView } from '@/components/editor/rich-text-view';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  Facts,
  ListRow,
  RowsCard,
  Section,
  Txt,
} from '@/components/ui';
import { useMe } from '@/lib/me';
import { costText, payRange, placeText } from '@/lib/requisitions/wording';

const OPENING_BLOCKS = 6;

interface Props {
  job: Requisition;
}

export function TermsCard({ job }: Props): ReactElement {
  const { locale } = useMe();
  const pay = payRange(job, locale);
  const cost = costText(yearlyCost(job), job.currency, locale);
  return (
    <Card>
      {pay && (
        <>
          <Column gap={0}>
            <Txt kind="heading" selectable>
              {pay} <Txt color="quiet">{PAY_PERIOD_LABELS[job.payPeriod]}</Txt>
            </Txt>
            {cost !== pay && <Txt kind="quiet">Yearly cost {cost}</Txt>}
          </Column>
          <Divider />
        </>
      )}
      <Facts
        facts={[
          ['Seats', `${job.headcount}`],
          ['Employment', EMPLOYMENT_LABELS[job.employmentType]],
          ['Where', placeText(job)],
          ['Start', job.targetStartDate && formatDay(job.targetStartDate)],
          ['Deadline', job.deadline && formatDay(job.deadline)],
          ['Replaces', job.replacesName],
          ['Careers page', job.listed ? !job.publishPay && 'Without the pay range' : 'Not listed'],
        ]}
      />
    </Card>
  );
}

export function DescriptionCard({ job }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && readBlocks(job.descriptionHtml).length > OPENING_BLOCKS;
  return (
    <Card title="Job description">
      {job.descriptionHtml ? (
        <RichTextView html={job.descriptionHtml} maxBlocks={isCut ? OPENING_BLOCKS : undefined} />
      ) : (
        <Txt color="quiet">Not written yet.</Txt>
      )}
      {isCut && (
        <Button label="Read it all" icon="chevron-down" look="link" onPress={() => setShowsAll(true)} />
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
