import { formatAge } from '@hiring/shared/format';
import type { Notification, Topic } from '@hiring/shared/notifications';
import type { ReactElement } from 'react';
import { Card, Column, Icon, IconTile, Row, Txt, type IconName } from '@/components/ui';
import { useMe } from '@/lib/me';

const ICONS: Record<Topic, IconName> = {
  approval_asked: 'checkmark-done',
  approval_reminder: 'alarm',
  approval_decided: 'checkmark-done',
  comment: 'chatbubble-ellipses',
  requisition: 'briefcase',
  applicant: 'people',
  interview: 'calendar',
  offer: 'document-text',
  task: 'checkbox',
  deletion: 'trash',
};

export function InboxRow({
  notification: { topic, title, body, at, readAt },
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactElement {
  const age = formatAge(at, useMe().timeZone);
  const color = readAt ? 'quiet' : 'action';
  return (
    <Card onPress={onPress}>
      <Row gap="gap" top>
        <IconTile name={ICONS[topic]} color={color} />
        <Column gap={0} grow>
          <Txt kind="strong" color={readAt ? 'body' : 'title'}>
            {title}
          </Txt>
          <Txt kind="quiet" numberOfLines={3}>
            {body}
          </Txt>
          <Row gap="xs" style={{ marginTop: 2 }}>
            {!readAt && <Icon name="ellipse" color={color} size={8} />}
            <Txt kind="label" color={color}>
              {readAt ? age : `New · ${age}`}
            </Txt>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
