import { dotted, formatAge } from '@hiring/shared/format';
import { notificationApi } from '@hiring/shared/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, ListRow, Page, PagedList, RowsCard } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAction, usePaged } from '@/lib/queries';

const EMPTY = {
  icon: 'notifications-outline',
  title: 'Nothing yet',
  message: 'Requests, decisions and offers that concern you arrive here.',
} as const;

export default function InboxRoute(): ReactElement {
  const { timeZone } = useMe();
  const query = usePaged(notificationApi.list);
  const markRead = useAction(notificationApi.markRead);
  const hasUnread = query.data?.some(({ readAt }) => !readAt);
  return (
    <Page
      title="Inbox"
      scroll={false}
      actions={
        hasUnread && (
          <Button look="link" label="Mark all read" writes onPress={() => markRead.press({ body: {} })} />
        )
      }
    >
      <PagedList query={query} empty={EMPTY}>
        {({ id, title, body, path, at, readAt }) => (
          <RowsCard>
            <ListRow
              title={title}
              detail={dotted(body, formatAge(at, timeZone))}
              aside={readAt ? undefined : <Badge label="New" tone="action" />}
              onPress={() => {
                // Offline, it simply stays unread.
                if (!readAt) markRead.run({ body: { id } }).catch(() => undefined);
                router.push(path);
              }}
            />
          </RowsCard>
        )}
      </PagedList>
    </Page>
  );
}
