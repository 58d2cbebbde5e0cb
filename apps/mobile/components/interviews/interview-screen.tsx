import { formatIn, listed, zoneName } from '@hiring/shared/format';
import { endOf, formatHours, interviewApi, linkIn, type Interview } from '@hiring/shared/interviews';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Headline, ListRow, MoreMenu, Page, RowsCard, Section, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useMe } from '@/lib/me';
import { openLink } from '@/lib/open-link';
import { useAction } from '@/lib/queries';
import { InterviewBadge } from './interview-badge';
import { RatingBadge } from './rating';

export function InterviewScreen({ interview }: { interview: Interview }): ReactElement {
  const me = useMe();
  const { id, actions, feedback, location, candidateName } = interview;
  const cancel = useAction(interviewApi.cancel, { done: 'Interview cancelled' });
  const complete = useAction(interviewApi.complete, { done: 'Marked as done' });
  const link = linkIn(location);
  const awaited = interview.interviewerNames.filter(
    (_, index) => !feedback.some(({ memberId }) => memberId === interview.interviewerIds[index]),
  );
  const feedbackNote =
    interview.status === 'cancelled'
      ? 'A cancelled interview takes no feedback.'
      : new Date(interview.start) > new Date()
        ? 'Interviewers can give theirs once the interview has begun.'
        : `Still to come from ${listed(awaited)}.`;

  async function askToCancel(): Promise<void> {
    const message = `If it is still to come, ${candidateName} and the interviewers are told by email.`;
    if (
      await confirm({
        title: 'Cancel this interview?',
        message,
        yes: 'Cancel it',
        no: 'Keep it',
        danger: true,
      })
    ) {
      await cancel.press({ params: { id } });
    }
  }
  const reschedule = {
    label: 'Reschedule',
    writes: true,
    onPress: () => router.push(`/interviews/${id}/edit`),
  };
  const offered = [
    actions.includes('complete') && {
      label: 'Mark as done',
      busy: complete.busy,
      onPress: () => complete.press({ params: { id } }),
    },
    actions.includes('feedback') && {
      label: feedback.some(({ memberId }) => memberId === me.id) ? 'Edit feedback' : 'Give feedback',
      onPress: () => router.push(`/interviews/${id}/feedback`),
    },
    actions.includes('reschedule') && !actions.includes('complete') && reschedule,
  ].filter((button) => button !== false);

  return (
    <Page
      title="Interview"
      actions={
        <MoreMenu
          items={[
            actions.includes('reschedule') && { ...reschedule, icon: 'calendar-outline' },
            actions.includes('cancel') && {
              label: 'Cancel interview',
              icon: 'close-circle-outline',
              danger: true,
              writes: true,
              onPress: askToCancel,
            },
          ]}
        />
      }
      footer={
        offered.length > 0 &&
        offered.map((button, index) => (
          <Button
            key={button.label}
            {...button}
            look={index === offered.length - 1 ? 'main' : 'plain'}
            grow
            writes
          />
        ))
      }
    >
      <Headline
        title={candidateName}
        detail={interview.requisitionTitle}
        aside={<InterviewBadge status={interview.status} />}
      />
      <RowsCard>
        <ListRow
          icon="time-outline"
          title={formatIn(interview.start, me.timeZone, 'EEEE d MMMM yyyy')}
          detail={`${formatHours(interview.start, endOf(interview), me.timeZone)} ${zoneName(me.timeZone)} time`}
        />
        {location !== '' && (
          <ListRow
            icon={link ? 'videocam-outline' : 'location-outline'}
            title={link ? 'Join the call' : location}
            detail={link && location}
            onPress={link ? () => openLink(link) : undefined}
          />
        )}
        <ListRow
          icon="people-outline"
          title={listed(interview.interviewerNames)}
          detail={interview.interviewerIds.length > 1 ? 'Interviewers' : 'Interviewer'}
        />
        <ListRow
          icon="document-text-outline"
          title="Candidate's record"
          onPress={() =>
            router.push(`/candidates/${interview.candidateId}?applicationId=${interview.applicationId}`)
          }
        />
      </RowsCard>
      <Section title="Feedback">
        {feedback.map(({ memberId, memberName, rating, text }) => (
          <Card key={memberId} title={memberName} aside={<RatingBadge rating={rating} />}>
            {text !== '' && <Txt selectable>{text}</Txt>}
          </Card>
        ))}
        {awaited.length > 0 && <Txt color="quiet">{feedbackNote}</Txt>}
      </Section>
    </Page>
  );
}
