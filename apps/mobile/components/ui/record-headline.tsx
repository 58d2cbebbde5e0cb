import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Txt } from './txt';

interface RecordHeadlineProps {
  kicker: string | null;
  badge: ReactNode;
  title: string;
  detail?: string;
}

/** A record's name and status. The badge stands above, so that a long name has the whole width. */
export function RecordHeadline({ kicker, badge, title, detail }: RecordHeadlineProps): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Txt kind="kicker" color="action" grow>
          {kicker}
        </Txt>
        {badge}
      </Row>
      <Txt kind="title">{title}</Txt>
      {detail ? <Txt kind="quiet">{detail}</Txt> : null}
    </Column>
  );
}
