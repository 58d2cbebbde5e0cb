import { ROLE_LABELS, type Role } from '@hiring/shared/access';
import { invitationSchema, memberApi, type Member } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { Button, ChipField, DeliveryNotice, optionsOf, Sheet, TextField, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';

const ROLE_OPTIONS = optionsOf(ROLE_LABELS);

const ROLE_HINTS: Record<Role, string> = {
  admin: 'Everything, with budgets, members and settings.',
  recruiter: 'Every requisition, candidate and offer.',
  hiring_manager: 'Raises and approves requests, and sees only their own candidates.',
};

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useSchemaForm(invitationSchema, { name: '', email: '', role: 'hiring_manager' });
  const invite = useAction(memberApi.invite);
  const send = form.submit((body) => invite.run({ body }).then(onClose));
  return (
    <Sheet
      title="Invite a member"
      onClose={onClose}
      footer={<Button label="Send invitation" grow writes busy={form.busy} onPress={send} />}
    >
      <TextField label="Name" kind="name" {...form.bind('name')} />
      <TextField label="Email" kind="email" autoComplete="off" {...form.bind('email')} />
      <ChipField
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[form.values.role]}
        {...form.bind('role')}
      />
    </Sheet>
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { id, name, email, role, active, joinedAt, invitationDelivery } = member;
  const update = useAction(memberApi.update, { done: 'Member saved' });
  const reinvite = useAction(memberApi.reinvite, { done: 'A new invitation replaces the earlier one' });
  const params = { id };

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
        onChange={(picked) => void update.press({ params, body: { role: picked } })}
      />
      {active && <DeliveryNotice delivery={invitationDelivery} />}
      {active && invitationDelivery === 'not_set_up' && (
        <Txt kind="quiet">On the server, “hiring outbox” shows the link to pass on.</Txt>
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
      {active ? (
        <Button look="danger" label="Deactivate" writes onPress={deactivate} />
      ) : (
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
