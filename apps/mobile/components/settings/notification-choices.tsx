import {
  channelsFor,
  notificationApi,
  TOPIC_LABELS,
  TOPICS,
  type Channels,
  type Preferences,
} from '@hiring/shared/notifications';
import type { ReactElement } from 'react';
import { Icon, Row, RowsCard, Tap, Txt } from '@/components/ui';
import { useOnline } from '@/lib/online';
import { useAction } from '@/lib/queries';
import { space } from '@/lib/theme';

const CHANNELS: [keyof Channels, string][] = [
  ['inbox', 'Inbox'],
  ['email', 'Email'],
];
const CELL = { width: 52, minHeight: 52, alignItems: 'center', justifyContent: 'center' } as const;

export function NotificationChoices({ preferences }: { preferences: Preferences }): ReactElement {
  const save = useAction(notificationApi.setPreferences);
  const online = useOnline();
  return (
    <RowsCard>
      <Row aria-hidden gap={0} style={{ justifyContent: 'flex-end', paddingVertical: space.sm }}>
        {CHANNELS.map(([channel, label]) => (
          <Txt key={channel} kind="label" color="quiet" center style={{ width: CELL.width }}>
            {label}
          </Txt>
        ))}
      </Row>
      {TOPICS.map((topic) => {
        const on = channelsFor(preferences, topic);
        return (
          <Row key={topic} gap={0}>
            <Txt color="title" grow style={{ paddingVertical: space.xs }}>
              {TOPIC_LABELS[topic]}
            </Txt>
            {CHANNELS.map(([channel, label]) => (
              <Tap
                key={channel}
                role="checkbox"
                aria-label={`${TOPIC_LABELS[topic]}: ${label}`}
                aria-checked={on[channel]}
                disabled={!online}
                onPress={() => void save.press({ body: { [topic]: { ...on, [channel]: !on[channel] } } })}
                style={CELL}
              >
                <Icon
                  name={on[channel] ? 'checkbox' : 'square-outline'}
                  color={on[channel] ? 'action' : 'quiet'}
                  size={24}
                />
              </Tap>
            ))}
          </Row>
        );
      })}
    </RowsCard>
  );
}
