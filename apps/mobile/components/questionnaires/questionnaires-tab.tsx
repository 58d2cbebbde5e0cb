import { formatAge, formatInstant } from '@hiring/shared/format';
import { questionnaireApi, type QuestionnaireSend } from '@hiring/shared/questionnaires';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Column, DeliveryNotice, Loaded, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';
import { SendSheet, type Recipient } from './send-sheet';

const BADGES = {
  sent: { label: 'Sent', tone: 'waiting' },
  answered: { label: 'Answered', tone: 'good' },
  expired: { label: 'Expired', tone: 'quiet' },
} as const;

function SendCard({ send }: { send: QuestionnaireSend }): ReactElement {
  const { timeZone, locale } = useMe();
  const { status, answeredAt } = send;
  const when = answeredAt
    ? `Answered ${formatAge(answeredAt, timeZone)}`
    : `${status === 'sent' ? 'Open until' : 'Closed'} ${formatInstant(send.expiresAt, timeZone)}`;
  return (
    <Card title={send.title} aside={<Badge {...BADGES[status]} />}>
      <Txt kind="quiet">{`Sent ${formatAge(send.sentAt, timeZone)} · ${when}`}</Txt>
      {status === 'sent' && <DeliveryNotice delivery={send.delivery} />}
      {send.answers.map(({ questionId, value }) => (
        <Column key={questionId} gap={0}>
          <Txt kind="label">{send.questions.find(({ id }) => id === questionId)?.label}</Txt>
          <Txt selectable>{typeof value === 'number' ? value.toLocaleString(locale) : value}</Txt>
        </Column>
      ))}
    </Card>
  );
}

export function QuestionnairesTab({ candidateId, candidateName, applicationId }: Recipient): ReactElement {
  const [sending, setSending] = useState(false);
  const query = useAll(questionnaireApi.sent, { params: { id: candidateId } });
  const send = useMe().can('recruit') && {
    label: 'Send questionnaire',
    writes: true,
    onPress: () => setSending(true),
  };
  const message = `${candidateName}'s answers will appear here.`;
  return (
    <Column>
      <Loaded
        query={query}
        empty={{ icon: 'list-outline', title: 'No questionnaires sent', message, action: send }}
      >
        {(sends) => (
          <>
            {sends.map((each) => (
              <SendCard key={each.id} send={each} />
            ))}
            {send && <Button {...send} look="plain" icon="send" />}
          </>
        )}
      </Loaded>
      {sending && (
        <SendSheet {...{ candidateId, candidateName, applicationId }} onClose={() => setSending(false)} />
      )}
    </Column>
  );
}
