import { coverApi, coverInputSchema } from '@hiring/shared/approvals';
import { dayIn, shiftDay, zoneName } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { DateField, FormSheet, MemberField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

export function CoverSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, company, can } = useMe();
  const today = dayIn(new Date(), company.timeZone);
  const form = useSchemaForm(coverInputSchema, {
    memberId: id,
    firstDay: today,
    lastDay: shiftDay(today, 7),
  });
  const create = useAction(coverApi.create, { done: 'Cover arranged' });
  const save = form.submit((body) => create.run({ body }).then(onClose));
  return (
    <FormSheet title="Arrange cover" action={{ label: 'Save cover', onPress: save }} {...{ form, onClose }}>
      {can('administer') && <MemberField label="Who is away" {...form.bind('memberId')} />}
      <MemberField
        label="Who covers"
        only={(member) => member.id !== form.values.memberId}
        {...form.bind('delegateId')}
      />
      <DateField label="First day" {...form.bind('firstDay')} />
      <DateField
        label="Last day"
        hint={`Until midnight, ${zoneName(company.timeZone)} time.`}
        {...form.bind('lastDay')}
      />
    </FormSheet>
  );
}
