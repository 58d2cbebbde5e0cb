import {
  MAX_STEPS,
  policyApi,
  policyInputSchema,
  type Policy,
  type PolicyStep,
} from '@hiring/shared/approvals';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, ChoiceField, FormPage, IconButton, MoreMenu, Row } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useDepartmentOptions } from '@/lib/headcount/departments';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/lib/queries';
import { PolicyStepFields } from './policy-step-fields';

const NEW_STEP: PolicyStep = {
  name: '',
  mode: 'any',
  memberIds: [],
  departmentApprover: false,
  payAbove: null,
  seatsAbove: null,
  onOverride: false,
};

/** Edits one of the policies, or without `policy` adds one where there is none yet. */
export function PolicyEditor({ policy, policies }: { policy?: Policy; policies: Policy[] }): ReactElement {
  const isFree = (scope: string | null): boolean =>
    !policies.some(({ departmentId }) => departmentId === scope);
  // With the company's policy taken, the empty id makes the form ask for a department.
  const form = useSchemaForm(
    policyInputSchema,
    policy ?? { departmentId: isFree(null) ? null : '', steps: [NEW_STEP] },
  );
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const save = useAction(policyApi.save, { done: 'Policy saved' });
  const remove = useAction(policyApi.remove, { done: 'Policy removed' });
  const scopes = [{ value: null, label: 'Whole company' }, ...useDepartmentOptions()];

  async function removePolicy({ id }: Policy): Promise<void> {
    const message = 'Requests that are already pending keep their steps.';
    if (!(await confirm({ title: 'Remove this policy?', message, yes: 'Remove', danger: true }))) return;
    goBack();
    await remove.press({ params: { id } });
  }

  return (
    <FormPage
      title={policy ? 'Approval policy' : 'New policy'}
      actions={
        policy && (
          <MoreMenu
            items={[
              {
                label: 'Remove policy',
                icon: 'trash-outline',
                danger: true,
                writes: true,
                onPress: () => removePolicy(policy),
              },
            ]}
          />
        )
      }
      form={form}
      saveLabel="Save policy"
      onSave={(body) => save.run({ body }).then(goBack)}
    >
      <Card>
        <ChoiceField
          label="Applies to"
          hint="A department's own policy replaces the company's."
          disabled={Boolean(policy)}
          options={scopes.filter(({ value }) => isFree(value) || value === form.values.departmentId)}
          {...form.bind('departmentId')}
        />
      </Card>
      {steps.fields.map(({ id }, index) => (
        <Card
          key={id}
          title={`Step ${index + 1}`}
          aside={
            <Row gap={0}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move step ${index + 1} up`}
                  onPress={() => steps.swap(index, index - 1)}
                />
              )}
              {steps.fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove step ${index + 1}`}
                  onPress={() => steps.remove(index)}
                />
              )}
            </Row>
          }
        >
          <PolicyStepFields form={form} index={index} />
        </Card>
      ))}
      {steps.fields.length < MAX_STEPS && (
        <Button label="Add step" icon="add" look="plain" onPress={() => steps.append(NEW_STEP)} />
      )}
    </FormPage>
  );
}
