import { scheduleApi } from '@hiring/shared/calendar';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Notice, Txt } from '@/components/ui';
import { copyText } from '@/lib/clipboard';
import { confirm } from '@/lib/confirm';
import { useAction } from '@/lib/queries';

export function FeedCard({ hasFeed }: { hasFeed: boolean }): ReactElement {
  const [url, setUrl] = useState<string>();
  const create = useAction(scheduleApi.newFeed);
  const revoke = useAction(scheduleApi.revokeFeed, { done: 'Feed revoked' });
  const askToRevoke = async (): Promise<unknown> =>
    (await confirm({
      title: 'Revoke your feed?',
      message: 'Calendars that use it stop updating.',
      yes: 'Revoke',
      danger: true,
    })) && revoke.press({});
  return (
    <Card title="Your interview feed" aside={hasFeed && <Badge label="Active" tone="good" />}>
      <Txt color="quiet">
        Subscribe to it in your calendar program. Anyone with its address can see whom you interview.
      </Txt>
      {hasFeed && url && (
        <Notice message="Copy it now: it is shown only once.">
          <Txt kind="quiet" selectable>
            {url}
          </Txt>
          <Button label="Copy address" small onPress={() => copyText(url)} />
        </Notice>
      )}
      {hasFeed ? (
        <Button label="Revoke feed" look="danger" writes onPress={askToRevoke} />
      ) : (
        <Button
          label="Make a feed"
          look="plain"
          writes
          busy={create.busy}
          onPress={async () => setUrl((await create.press({}))?.url)}
        />
      )}
    </Card>
  );
}
