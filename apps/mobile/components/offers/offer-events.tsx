import { dotted, formatInstant } from '@hiring/shared/format';
import { DELIVERY_LABELS } from '@hiring/shared/mail';
import { isByCandidate, OFFER_EVENT_LABELS, type Offer, type OfferEventKind } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Row, Txt, type IconName } from '@/components/ui';
import { useMe } from '@/lib/me';
import type { Tone } from '@/lib/theme';

const GOOD: [IconName, Tone] = ['checkmark-circle', 'good'];
const BAD: [IconName, Tone] = ['close-circle', 'bad'];
const MAILED: [IconName, Tone] = ['mail', 'action'];
const MARKS: Partial<Record<OfferEventKind, [IconName, Tone]>> = {
  approved: GOOD,
  countersigned: GOOD,
  signed: GOOD,
  rejected: BAD,
  declined: BAD,
  withdrawn: BAD,
  voided: BAD,
  sent: MAILED,
  resent: MAILED,
  reminded: MAILED,
  viewed: ['eye', 'action'],
  expired: ['time', 'waiting'],
};

export function OfferEvents({ offer: { events, candidateName } }: { offer: Offer }): ReactElement | null {
  const { timeZone } = useMe();
  if (events.length === 0) return null;
  return (
    <Card title="Events">
      {[...events].reverse().map(({ id, kind, at, by, note, address, delivery }) => {
        const [icon, tone] = MARKS[kind] ?? ['ellipse-outline', 'quiet'];
        const isCandidates = isByCandidate(kind);
        return (
          <Row key={id} top gap="gap">
            <Icon name={icon} color={tone} />
            <Column gap={0} grow>
              <Txt kind="strong">{OFFER_EVENT_LABELS[kind]}</Txt>
              <Txt kind="quiet">
                {dotted(
                  isCandidates ? candidateName : by,
                  formatInstant(at, timeZone),
                  isCandidates && address,
                )}
              </Txt>
              {note && (
                <Txt kind="quiet" color="body">
                  {note}
                </Txt>
              )}
              {delivery && <Txt kind="quiet">{DELIVERY_LABELS[delivery]}</Txt>}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
