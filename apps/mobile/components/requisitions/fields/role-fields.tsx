import type { BudgetEffect as Budget } from '@hiring/shared/headcount';
import { HIRING_REASON_LABELS, requisitionApi, type Terms } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BudgetEffect } from '@/components/headcount/budget-effect';
import { DepartmentField } from '@/components/headcount/department-field';
import {
  Card,
  ChipField,
  ChoiceField,
  NumberField,
  optionsOf,
  Row,
  Section,
  TextField,
} from '@/components/ui';
import { useAll } from '@/lib/queries';
import type { TermsForm } from '@/lib/requisitions/use-draft';

function ReplacesField({ form, departmentId }: { form: TermsForm; departmentId: string }): ReactElement {
  const hires = useAll(requisitionApi.hires, { params: { id: departmentId } }).data ?? [];
  return (
    <ChoiceField
      label="Replaces"
      hint="A hire of this plan year hands over their seat in the budget."
      options={[
        { value: null, label: 'Someone not listed' },
        ...hires.map(({ id, name, title }) => ({ value: id, label: name, detail: title })),
      ]}
      {...form.bind('replacesApplicationId')}
    />
  );
}

interface RoleFieldsProps {
  form: TermsForm;
  budget: Budget | undefined;
  /** The reason for a hire is settled once it is approved. */
  isDraft: boolean;
}

/** All that bears on the budget, with the effect right below it. */
export function RoleFields({ form, budget, isDraft }: RoleFieldsProps): ReactElement {
  const { departmentId, reason } = form.values;
  const department = form.bind('departmentId');
  function chooseDepartment(id: string | null): void {
    if (id !== departmentId) form.setValue('replacesApplicationId', null);
    department.onChange(id);
  }
  function chooseReason(next: Terms['reason']): void {
    form.setValue('reason', next);
    if (next !== 'backfill') form.setValue('replacesApplicationId', null);
  }
  return (
    <Section title="The role">
      <Card>
        <TextField label="Title" kind="name" {...form.bind('title')} />
        <DepartmentField {...department} onChange={chooseDepartment} />
        <Row top gap="gap">
          <NumberField label="Seats" grow {...form.bind('headcount')} />
          {isDraft && (
            <View style={{ flex: 2.2 }}>
              <ChipField
                label="Reason"
                options={optionsOf(HIRING_REASON_LABELS)}
                value={reason}
                onChange={chooseReason}
              />
            </View>
          )}
        </Row>
        {isDraft && reason === 'backfill' && departmentId && (
          <ReplacesField form={form} departmentId={departmentId} />
        )}
      </Card>
      {budget && budget.requested > 0 && <BudgetEffect budget={budget} />}
    </Section>
  );
}
