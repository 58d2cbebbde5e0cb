import { ROLE_LABELS } from '@hiring/shared/access';
import { dotted } from '@hiring/shared/format';
import { DELIVERY_LABELS } from '@hiring/shared/mail';
import { useState, type ReactElement } from 'react';
import { InviteSheet, MemberSheet } from '@/components/settings/member-sheets';
import { Avatar, Badge, Button, ListRow, Loaded, Page, RowsCard } from '@/components/ui';
import { useMembers } from '@/lib/members';

export default function MembersRoute(): ReactElement {
  const query = useMembers();
  const [open, setOpen] = useState<string>();
  const close = (): void => setOpen(undefined);
  const chosen = query.data?.find(({ id }) => id === open);
  return (
    <Page
      title="Members and roles"
      footer={<Button label="Invite a member" icon="person-add" grow writes onPress={() => setOpen('new')} />}
    >
      <Loaded query={query}>
        {(members) => (
          <RowsCard>
            {members.map(({ id, name, role, active, joinedAt, invitationDelivery }) => (
              <ListRow
                key={id}
                lead={<Avatar name={name} size={40} />}
                title={name}
                detail={dotted(
                  ROLE_LABELS[role],
                  active && invitationDelivery && DELIVERY_LABELS[invitationDelivery],
                )}
                aside={
                  !active ? (
                    <Badge label="Deactivated" />
                  ) : joinedAt ? undefined : (
                    <Badge label="Invited" tone="waiting" />
                  )
                }
                onPress={() => setOpen(id)}
              />
            ))}
          </RowsCard>
        )}
      </Loaded>
      {open === 'new' && <InviteSheet onClose={close} />}
      {chosen && <MemberSheet member={chosen} onClose={close} />}
    </Page>
  );
}
