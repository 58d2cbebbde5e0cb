import { dotted, formatInstant, listed } from '@hiring/shared/format';
import { interviewApi, placeOf } from '@hiring/shared/interviews';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Column, Loaded, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';
import { InterviewBadge } from './interview-badge';
import { RatingBadge } from './rating';

interface InterviewsTabProps {
  candidateId: string;
  candidateName: string;
  applicationId?: string;
}

export function InterviewsTab({
  candidateId,
  candidateName,
  applicationId,
}: InterviewsTabProps): ReactElement {
  const { timeZone, can } = useMe();
  const query = useAll(interviewApi.list, { query: { candidateId, applicationId } });
  const schedule = can('recruit') &&
    applicationId !== undefined && {
      label: 'Schedule interview',
      writes: true,
      onPress: () => router.push(`/interviews/new?applicationId=${applicationId}`),
    };
  const message = applicationId
    ? `Interviews with ${candidateName} appear here.`
    : `Add ${candidateName} to a requisition first.`;
  return (
    <Loaded
      query={query}
      empty={{ icon: 'calendar-outline', title: 'No interviews yet', message, action: schedule }}
    >
      {(interviews) => (
        <Column>
          {interviews.map(({ id, start, status, durationMin, location, interviewerNames, feedback }) => (
            <Card
              key={id}
              title={formatInstant(start, timeZone)}
              aside={<InterviewBadge status={status} />}
              onPress={() => router.push(`/interviews/${id}`)}
            >
              <Txt kind="quiet">
                {dotted(`${durationMin} min`, placeOf(location), `With ${listed(interviewerNames)}`)}
              </Txt>
              {feedback.map(({ memberId, memberName, rating }) => (
                <Row key={memberId}>
                  <Txt kind="label" grow>
                    {memberName}
                  </Txt>
                  <RatingBadge rating={rating} />
                </Row>
              ))}
            </Card>
          ))}
          {schedule && <Button {...schedule} look="plain" icon="add" />}
        </Column>
      )}
    </Loaded>
  );
}
