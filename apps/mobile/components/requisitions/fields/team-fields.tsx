import { can } from '@hiring/shared/access';
import { COUNTRY_NAMES, type Terms } from '@hiring/shared/requisitions';
import { useState, type ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  Column,
  DateField,
  Icon,
  ListRow,
  MemberField,
  MembersField,
  optionsOf,
  RowsCard,
  Section,
  Toggle,
} from '@/components/ui';
import type { TermsForm } from '@/lib/requisitions/use-draft';

const COUNTRIES = [{ value: null, label: 'Not set' }, ...optionsOf(COUNTRY_NAMES)];

const isPostingSet = ({ deadline, country, listed, publishPay }: Terms): boolean =>
  deadline !== null || country !== null || !listed || !publishPay;

function PostingFields({ form }: { form: TermsForm }): ReactElement {
  return (
    <Card title="Careers page">
      <Column gap={0}>
        <Toggle
          label="List on the careers page"
          hint="Off for a confidential search"
          {...form.bind('listed')}
        />
        <Toggle label="Publish the pay range" {...form.bind('publishPay')} />
      </Column>
      <DateField
        label="Application deadline"
        hint="Optional. It shows on the calendar."
        optional
        {...form.bind('deadline')}
      />
      <ChoiceField label="Country" options={COUNTRIES} {...form.bind('country')} />
    </Card>
  );
}

/** Most requests leave the posting as it is, so its fields stay folded until one of them is set. */
export function TeamFields({ form }: { form: TermsForm }): ReactElement {
  const [showsPosting, setShowsPosting] = useState(false);
  if (!showsPosting && isPostingSet(form.values)) setShowsPosting(true);
  return (
    <Section title="Who sees it">
      <Card>
        <MemberField label="Hiring manager" {...form.bind('hiringManagerId')} />
        <MemberField
          label="Recruiter"
          none="Not chosen yet"
          only={(member) => can(member, 'recruit')}
          {...form.bind('recruiterId')}
        />
        <MembersField
          label="Hiring team"
          hint="They see this requisition and its candidates."
          {...form.bind('teamIds')}
        />
      </Card>
      {showsPosting ? (
        <PostingFields form={form} />
      ) : (
        <RowsCard>
          <ListRow
            icon="globe-outline"
            title="Careers page"
            detail="Listed with its pay range once open. Keep it confidential, or set a deadline."
            aside={<Icon name="chevron-down" />}
            onPress={() => setShowsPosting(true)}
          />
        </RowsCard>
      )}
    </Section>
  );
}
