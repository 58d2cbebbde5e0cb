import { ROLE_LABELS } from '@hiring/shared/access';
import type { Member } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { useMembers } from '@/lib/members';
import { ChoiceField, MultiChoiceField, type ChoiceProps, type MultiChoiceProps } from './choice-field';
import type { Option } from './option-sheet';

interface Offered {
  /** Narrows the active members that are offered. */
  only?: (member: Member) => boolean;
}

export function useMemberOptions(chosen: unknown[] = [], only?: Offered['only']): Option<string>[] {
  return (useMembers().data ?? [])
    .filter((member) => chosen.includes(member.id) || (member.active && (only?.(member) ?? true)))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name, role, active }) => ({
      value: id,
      label: name,
      detail: active ? ROLE_LABELS[role] : 'Deactivated',
    }));
}

type MemberFieldProps<Value> = Omit<ChoiceProps<Value>, 'options'> &
  Offered & { /** The label of choosing nobody, which gives null. */ none?: string };

export function MemberField<Value extends string | null | undefined>({
  only,
  none,
  ...field
}: MemberFieldProps<Value>): ReactElement {
  const members = useMemberOptions([field.value], only);
  return (
    <ChoiceField
      {...field}
      options={(none ? [{ value: null, label: none }, ...members] : members) as Option<Value>[]}
    />
  );
}

export function MembersField({
  only,
  ...field
}: Omit<MultiChoiceProps<string>, 'options'> & Offered): ReactElement {
  return <MultiChoiceField {...field} options={useMemberOptions(field.value, only)} />;
}
