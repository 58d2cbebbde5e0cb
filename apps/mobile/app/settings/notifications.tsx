import { channelsFor, notificationApi, TOPIC_LABELS, TOPICS } from '@hiring/shared/notifications';
import type { ReactElement } from 'react';
import { Chip, ListRow, Loaded, Page, Row, RowsCard, Txt } from '@/components/ui';
import { useAction, useRead } from '@/lib/queries';

const CHANNELS = [
  ['inbox', 'Inbox'],
  ['email', 'Email'],
] as const;

export default function NotificationsRoute(): ReactElement {
  const query = useRead(notificationApi.preferences);
  const save = useAction(notificationApi.setPreferences);
  return (
    <Page title="Notifications">
      <Txt kind="quiet">Whatever you choose, what needs your action stays on Home.</Txt>
      <Loaded query={query}>
        {(preferences) => (
          <RowsCard>
            {TOPICS.map((topic) => {
              const on = channelsFor(preferences, topic);
              const chips = CHANNELS.map(([channel, label]) => (
                <Chip
                  key={channel}
                  label={label}
                  selected={on[channel]}
                  icon={on[channel] ? 'checkmark' : 'remove'}
                  onPress={() => void save.press({ body: { [topic]: { ...on, [channel]: !on[channel] } } })}
                />
              ));
              return (
                <ListRow
                  key={topic}
                  title={TOPIC_LABELS[topic]}
                  aside={
                    <Row role="group" aria-label={TOPIC_LABELS[topic]} gap="xs">
                      {chips}
                    </Row>
                  }
                />
              );
            })}
          </RowsCard>
        )}
      </Loaded>
    </Page>
  );
}
