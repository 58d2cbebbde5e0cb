import { ROLE_LABELS } from '@hiring/shared/access';
import type { Member } from '@hiring/shared/accounts';
import { dotted } from '@hiring/shared/format';
import { DELIVERY_LABELS } from '@hiring/shared/mail';
import type { ReactElement } from 'react';
import { Avatar, ListRow } from '@/components/ui';

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => void }): ReactElement {
  const { name, role, active, joinedAt, invitationDelivery } = member;
  const standing = !active ? 'Deactivated' : !joinedAt && 'Invited';
  const delivery =
    active && invitationDelivery && invitationDelivery !== 'sent' && DELIVERY_LABELS[invitationDelivery];
  return (
    <ListRow
      lead={<Avatar name={name} size={40} />}
      title={name}
      detail={[dotted(ROLE_LABELS[role], standing), delivery].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
