import type { TimelineEntry, TimelineType } from '@hiring/shared/candidates';
import { dotted, formatInstant } from '@hiring/shared/format';
import { DELIVERY_LABELS } from '@hiring/shared/mail';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Column, IconTile, Row, Txt, type IconName } from '@/components/ui';
import { useMe } from '@/lib/me';
import { space, useColors } from '@/lib/theme';

const KINDS: Record<TimelineType, { icon: IconName; title?: string }> = {
  note: { icon: 'create-outline', title: 'Note' },
  email_out: { icon: 'paper-plane-outline', title: 'Email to the candidate' },
  email_in: { icon: 'mail-open-outline', title: 'Reply' },
  stage_change: { icon: 'arrow-forward-outline' },
  system: { icon: 'flag-outline' },
};

/** A longer text is folded, so that one email does not bury the rest. */
const FOLD_FROM = 420;

interface EntryProps {
  entry: TimelineEntry;
  job?: string;
  isLast: boolean;
}

export function Entry({ entry, job, isLast }: EntryProps): ReactElement {
  const { timeZone } = useMe();
  const { line } = useColors();
  const [folded, setFolded] = useState(entry.body.length > FOLD_FROM);
  const { icon, title } = KINDS[entry.type];
  return (
    <Row gap="gap" style={{ alignItems: 'stretch' }}>
      <View style={{ alignItems: 'center' }}>
        <IconTile name={icon} size={32} color={title ? 'action' : 'quiet'} />
        {!isLast && <View style={{ flex: 1, width: 1, marginVertical: space.xs, backgroundColor: line }} />}
      </View>
      <Column gap="xs" grow style={{ paddingTop: space.xs, paddingBottom: isLast ? 0 : space.lg }}>
        {title && <Txt kind="strong">{title}</Txt>}
        {entry.subject ? <Txt kind="label">{entry.subject}</Txt> : null}
        <Txt selectable numberOfLines={folded ? 6 : undefined}>
          {entry.body}
        </Txt>
        {folded && (
          <Row>
            <Button label="Show all" look="link" onPress={() => setFolded(false)} />
          </Row>
        )}
        <Txt kind="quiet">{dotted(entry.authorName, formatInstant(entry.at, timeZone), job)}</Txt>
        {entry.delivery && entry.delivery !== 'sent' && (
          <Txt kind="label" color={entry.delivery === 'failed' ? 'bad' : 'waiting'}>
            {DELIVERY_LABELS[entry.delivery]}
          </Txt>
        )}
      </Column>
    </Row>
  );
}
