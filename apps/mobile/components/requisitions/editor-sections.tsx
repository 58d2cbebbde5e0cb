import { can } from '@hiring/shared/access';
import type { ApprovalPreview } from '@hiring/shared/approvals';
import type { BudgetEffect as Budget } from '@hiring/shared/headcount';
import { COUNTRY_NAMES, HIRING_REASON_LABELS, requisitionApi } from '@hiring/shared/requisitions';
import {
  EDUCATION_LABELS,
  EMPLOYMENT_LABELS,
  PAY_PERIOD_LABELS,
  WORKPLACE_LABELS,
} from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { ApproverPreview } from '@/components/approvals/approver-preview';
import { DescriptionField } from '@/components/drafting/description-field';
import { BudgetEffect } from '@/components/headcount/budget-effect';
import { DepartmentField } from '@/components/headcount/department-field';
import {
  Card,
  ChipField,
  ChoiceField,
  CurrencyField,
  DateField,
  MemberField,
  MembersField,
  MoneyField,
  NumberField,
  optionsOf,
  Row,
  RowsCard,
  Section,
  SkillsField,
  TextField,
  Toggle,
} from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';
import type { TermsForm } from '@/lib/requisitions/use-draft';

interface Props {
  form: TermsForm;
}

const COUNTRIES = [{ value: null, label: 'Not set' }, ...optionsOf(COUNTRY_NAMES)];

export function RoleFields({ form, budget }: Props & { budget: Budget | undefined }): ReactElement {
  const department = form.bind('departmentId');
  function chooseDepartment(id: string | null): void {
    if (id !== department.value) form.setValue('replacesApplicationId', null);
    department.onChange(id);
  }
  return (
    <Section title="The role">
      <Card>
        <TextField label="Title" kind="name" {...form.bind('title')} />
        <Row top gap="gap">
          <DepartmentField label="Department" grow {...department} onChange={chooseDepartment} />
          <NumberField label="Seats" grow {...form.bind('headcount')} />
        </Row>
        <ChipField
          label="Employment type"
          options={optionsOf(EMPLOYMENT_LABELS)}
          {...form.bind('employmentType')}
        />
        <Row top gap="gap">
          <TextField label="Location" kind="name" grow {...form.bind('location')} />
          <ChoiceField label="Country" grow options={COUNTRIES} {...form.bind('country')} />
        </Row>
        <ChipField label="Workplace" options={optionsOf(WORKPLACE_LABELS)} {...form.bind('workplace')} />
      </Card>
      {budget && budget.requested > 0 && <BudgetEffect budget={budget} />}
    </Section>
  );
}

export function PayFields({ form }: Props): ReactElement {
  const { currency } = form.values;
  return (
    <Section title="Pay and dates">
      <Card>
        <Row top gap="gap">
          <MoneyField label="Pay from" grow currency={currency} {...form.bind('salaryMin')} />
          <MoneyField label="Pay to" grow currency={currency} {...form.bind('salaryMax')} />
        </Row>
        <Row top gap="gap">
          <CurrencyField label="Currency" grow {...form.bind('currency')} />
          <ChoiceField
            label="Pay period"
            grow
            options={optionsOf(PAY_PERIOD_LABELS)}
            {...form.bind('payPeriod')}
          />
        </Row>
        <DateField label="Target start date" {...form.bind('targetStartDate')} />
        <DateField
          label="Application deadline"
          hint="Optional. It shows on the calendar."
          optional
          {...form.bind('deadline')}
        />
      </Card>
    </Section>
  );
}

export function DescriptionFields({
  form,
  department,
}: Props & { department: string | undefined }): ReactElement {
  return (
    <Section title="What it takes">
      <Card>
        <SkillsField
          label="Required skills"
          hint="CVs are scored on skills, years and education."
          {...form.bind('requiredSkills')}
        />
        <NumberField label="Minimum years" {...form.bind('minYears')} />
        <ChoiceField
          label="Education"
          options={optionsOf(EDUCATION_LABELS)}
          {...form.bind('educationLevel')}
        />
      </Card>
      <Card>
        <DescriptionField
          {...form.bind('descriptionHtml')}
          facts={{ ...form.values, department }}
          onCriteria={({ requiredSkills, minYears, educationLevel }) => {
            form.bind('requiredSkills').onChange(requiredSkills);
            form.bind('minYears').onChange(minYears);
            form.bind('educationLevel').onChange(educationLevel);
          }}
        />
      </Card>
    </Section>
  );
}

export function ReasonFields({ form, isDraft }: Props & { isDraft: boolean }): ReactElement {
  const { departmentId, reason } = form.values;
  const namesHire = isDraft && reason === 'backfill' && departmentId !== null;
  const hires =
    useAll(requisitionApi.hires, { params: { id: departmentId ?? '' } }, { enabled: namesHire }).data ?? [];
  function chooseReason(next: typeof reason): void {
    form.setValue('reason', next);
    if (next !== 'backfill') form.setValue('replacesApplicationId', null);
  }
  return (
    <Section title="Why">
      <Card>
        {isDraft && (
          <ChipField
            label="Reason"
            options={optionsOf(HIRING_REASON_LABELS)}
            value={reason}
            onChange={chooseReason}
          />
        )}
        {namesHire && (
          <ChoiceField
            label="Replaces"
            hint="A hire of this plan year hands over their seat in the budget."
            options={[
              { value: null, label: 'Someone not listed' },
              ...hires.map(({ id, name, title }) => ({ value: id, label: name, detail: title })),
            ]}
            {...form.bind('replacesApplicationId')}
          />
        )}
        <TextField
          label="Justification"
          hint="For the approver. It is never published."
          multiline
          {...form.bind('justification')}
        />
      </Card>
    </Section>
  );
}

export function PeopleFields({ form }: Props): ReactElement {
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
      <RowsCard>
        <Toggle
          label="List on the careers page"
          hint="Off for a confidential search"
          {...form.bind('listed')}
        />
        <Toggle label="Publish the pay range" {...form.bind('publishPay')} />
      </RowsCard>
    </Section>
  );
}

export function ApproverFields({
  form,
  preview,
}: Props & { preview: ApprovalPreview | undefined }): ReactElement {
  const { id } = useMe();
  return (
    <>
      {(!preview || preview.setBy === 'requester') && (
        <Card>
          <MemberField
            label="Approver"
            none="Any admin"
            only={(member) => member.id !== id}
            {...form.bind('approverId')}
          />
        </Card>
      )}
      {preview && <ApproverPreview preview={preview} />}
    </>
  );
}
