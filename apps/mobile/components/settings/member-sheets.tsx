import { ROLE_LABELS, type Role } from '@hiring/shared/access';
import { invitationSchema, memberApi, type Member } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import {
  Button,
  ChipField,
  DeliveryNotice,
  FormSheet,
  optionsOf,
  Sheet,
  TextField,
  Txt,
} from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { useAction } from '@/lib/queries';

const ROLE_OPTIONS = optionsOf(ROLE_LABELS);

const ROLE_HINTS: Record<Role, string> = {
  admin: 'Everything, with budgets, members and settings.',
  recruiter: 'Every requisition, candidate and offer.',
  hiring_manager: 'Raises and approves requests, and sees only their own candidates.',
};

interface InviteSheetProps {
  onInvited: (member: Member) => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: InviteSheetProps): ReactElement {
  const form = useSchemaForm(invitationSchema, { name: '', email: '', role: 'hiring_manager' });
  const invite = useAction(memberApi.invite);
  const send = form.submit((body) => invite.run({ body }).then(onInvited));
  return (
    <FormSheet
      title="Invite a member"
      form={form}
      action={{ label: 'Send invitation', onPress: send }}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" {...form.bind('name')} />
      <TextField label="Email" kind="email" autoComplete="off" {...form.bind('email')} />
      <ChipField
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[form.values.role]}
        {...form.bind('role')}
      />
    </FormSheet>
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { id, name, email, role, active, joinedAt, invitationDelivery } = member;
  const update = useAction(memberApi.update, { done: 'Member saved' });
  const reinvite = useAction(memberApi.reinvite, { done: 'A new invitation replaces the earlier one' });
  const params = { id };
  const online = useOnline();
  const isMe = useMe().id === id;

  async function changeRole(picked: Role): Promise<void> {
    if (picked === role) return;
    const question = isMe
      ? { title: 'Give up being an admin?', message: 'Only another admin can undo this.', danger: true }
      : { title: `Change ${name}'s role?`, message: `${ROLE_LABELS[picked]}: ${ROLE_HINTS[picked]}` };
    if (await confirm({ ...question, yes: 'Change role' }))
      await update.press({ params, body: { role: picked } });
  }

  async function deactivate(): Promise<void> {
    const message = 'They lose access at once, and approvals that wait on them go to someone else.';
    if (await confirm({ title: `Deactivate ${name}?`, message, yes: 'Deactivate', danger: true })) {
      await update.press({ params, body: { active: false } });
    }
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Txt selectable>{email}</Txt>
      <ChipField
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
        value={role}
        disabled={!online}
        onChange={(picked) => void changeRole(picked)}
      />
      {active && <DeliveryNotice delivery={invitationDelivery} />}
      {active && invitationDelivery === 'not_set_up' && (
        <Txt>
          Pass their invitation link on yourself. It is in the server&apos;s terminal, or run “hiring outbox”
          there.
        </Txt>
      )}
      {active && !joinedAt && (
        <Button
          look="plain"
          label="Send a new invitation"
          writes
          busy={reinvite.busy}
          onPress={() => reinvite.press({ params })}
        />
      )}
      {active && !isMe && <Button look="danger" label="Deactivate" writes onPress={deactivate} />}
      {!active && (
        <Button
          look="plain"
          label="Restore access"
          writes
          onPress={() => update.press({ params, body: { active: true } })}
        />
      )}
    </Sheet>
  );
}
