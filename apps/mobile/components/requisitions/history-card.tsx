import { dotted, formatInstant } from '@hiring/shared/format';
import { HISTORY_LABELS, type HistoryEntry } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { Card, Column, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { Differences } from './differences';
import { StatusMark } from './status-mark';

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  return (
    <Card>
      <Row top>
        <Column gap={0} grow>
          <Txt kind="strong">{HISTORY_LABELS[entry.kind]}</Txt>
          <Txt kind="quiet">
            {dotted(entry.actorName ?? 'Automatically', formatInstant(entry.at, useMe().timeZone))}
          </Txt>
        </Column>
        {entry.fromStatus !== entry.toStatus && <StatusMark status={entry.toStatus} />}
      </Row>
      {entry.note && <Txt selectable>{entry.note}</Txt>}
      <Differences differences={entry.differences} />
    </Card>
  );
}
