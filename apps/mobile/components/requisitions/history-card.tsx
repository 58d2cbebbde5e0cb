import { dotted, formatInstant } from '@hiring/shared/format';
import { HISTORY_LABELS, requisitionApi, type HistoryEntry } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Column, ListRow, Loaded, Row, RowsCard, Section, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';
import { foldDraftEdits } from '@/lib/requisitions/history';
import { Differences } from './differences';
import { StatusMark } from './status-mark';

const RECENT = 4;

const byline = ({ actorName, at }: HistoryEntry, zone: string): string =>
  dotted(actorName ?? 'Automatically', formatInstant(at, zone));

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { timeZone } = useMe();
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Txt kind="strong" grow>
            {HISTORY_LABELS[entry.kind]}
          </Txt>
          {entry.fromStatus !== entry.toStatus && <StatusMark status={entry.toStatus} />}
        </Row>
        <Txt kind="quiet">{byline(entry, timeZone)}</Txt>
      </Column>
      {entry.note && <Txt selectable>{entry.note}</Txt>}
      <Differences differences={entry.differences} />
    </Card>
  );
}

export function RecentHistory({ id }: { id: string }): ReactElement {
  const { timeZone } = useMe();
  const all = (
    <Button look="link" label="Full history" onPress={() => router.push(`/requisitions/${id}/history`)} />
  );
  return (
    <Section title="History" aside={all}>
      <Loaded query={useRead(requisitionApi.history, { params: { id } })}>
        {({ items }) => (
          <RowsCard>
            {foldDraftEdits(items)
              .slice(0, RECENT)
              .map((entry) => (
                <ListRow key={entry.id} title={HISTORY_LABELS[entry.kind]} detail={byline(entry, timeZone)} />
              ))}
          </RowsCard>
        )}
      </Loaded>
    </Section>
  );
}
