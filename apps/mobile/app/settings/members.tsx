import type { Member } from '@hiring/shared/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MemberRow } from '@/components/settings/member-row';
import { InviteSheet, MemberSheet } from '@/components/settings/member-sheets';
import { Button, Loaded, Page, RowsCard } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useMembers } from '@/lib/members';
import { showDone } from '@/lib/toast';

export default function MembersRoute(): ReactElement {
  const administers = useMe().can('administer');
  const query = useMembers();
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [open, setOpen] = useState(invite && 'new');
  const close = (): void => setOpen(undefined);
  const chosen = query.data?.find(({ id }) => id === open);

  /** Without a mail server, the member's sheet says how to pass the link on. */
  function invited({ id, email, invitationDelivery }: Member): void {
    if (invitationDelivery === 'not_set_up') return setOpen(id);
    showDone(`An invitation is on its way to ${email}`);
    close();
  }
  return (
    <Page
      title="Members and roles"
      footer={
        administers && (
          <Button label="Invite a member" icon="person-add" grow writes onPress={() => setOpen('new')} />
        )
      }
    >
      <Loaded query={query}>
        {(members) => (
          <RowsCard>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={administers ? () => setOpen(member.id) : undefined}
              />
            ))}
          </RowsCard>
        )}
      </Loaded>
      {administers && open === 'new' && <InviteSheet onInvited={invited} onClose={close} />}
      {administers && chosen && <MemberSheet member={chosen} onClose={close} />}
    </Page>
  );
}
