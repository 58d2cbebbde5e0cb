import { STEP_MODE_LABELS, type PolicyInput, type policyInputSchema } from '@hiring/shared/approvals';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import {
  ChipField,
  Divider,
  MembersField,
  MoneyField,
  NumberField,
  optionsOf,
  TextField,
  Toggle,
  Txt,
} from '@/components/ui';
import type { Form } from '@/lib/form';
import { useMe } from '@/lib/me';

type PolicyForm = Form<z.input<typeof policyInputSchema>, PolicyInput>;

export function PolicyStepFields({ form, index }: { form: PolicyForm; index: number }): ReactElement {
  const { currency } = useMe().company;
  const at = `steps.${index}` as const;
  const { memberIds = [], departmentApprover } = form.values.steps[index] ?? {};
  return (
    <>
      <TextField label="Step name" placeholder="Finance" {...form.bind(`${at}.name`)} />
      <MembersField label="Members" {...form.bind(`${at}.memberIds`)} />
      <Toggle label="Ask the department's approver" {...form.bind(`${at}.departmentApprover`)} />
      {memberIds.length + Number(departmentApprover) > 1 && (
        <ChipField
          label="Who must approve"
          options={optionsOf(STEP_MODE_LABELS)}
          {...form.bind(`${at}.mode`)}
        />
      )}
      <Divider />
      <Txt kind="quiet">With no condition, the step always applies. With several, any one is enough.</Txt>
      <MoneyField
        label="Only when yearly pay is above"
        currency={currency}
        {...form.bind(`${at}.payAbove`)}
      />
      <NumberField label="Only when seats are more than" {...form.bind(`${at}.seatsAbove`)} />
      <Toggle label="Only when the budget is overridden" {...form.bind(`${at}.onOverride`)} />
    </>
  );
}
