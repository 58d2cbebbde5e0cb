import { SOURCE_LABELS, type Application, type Candidate } from '@hiring/shared/candidates';
import { counted, dotted, formatIn } from '@hiring/shared/format';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { OnboardingCard } from '@/components/onboarding/onboarding-card';
import { Badge, Button, Card, Column, Facts, ListRow, Notice, Row, RowsCard } from '@/components/ui';
import { useDocuments } from '@/lib/documents/use-documents';
import { useMe } from '@/lib/me';
import { refreshAll } from '@/lib/queries';
import { showFailure } from '@/lib/toast';
import { StageMark } from './marks';
import { ScoreCard } from './score-card';

const reach = (url: string): Promise<unknown> =>
  Linking.openURL(url).catch(() => showFailure('This device has no app for that.'));

function CvState({
  application: { id, candidateId, score },
}: {
  application: Application;
}): ReactElement | null {
  const cvs = useDocuments(candidateId).data?.filter(
    ({ kind, applicationId }) => kind === 'cv' && (applicationId ?? id) === id,
  );
  const newest = cvs?.sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0];
  // The CV was read between loading the record and loading its documents.
  const isBehind = newest?.parseStatus === 'done' && score === null;
  useEffect(() => void (isBehind && refreshAll()), [isBehind]);
  if (newest?.parseStatus === 'pending') return <Notice message="The CV is being read." />;
  if (newest?.parseStatus !== 'failed') return null;
  return (
    <Notice tone="bad" message="The CV could not be read.">
      <Button
        label="See why, or retry"
        look="link"
        small
        onPress={() => router.setParams({ tab: 'documents' })}
      />
    </Notice>
  );
}

export function OverviewTab({
  candidate,
  application,
}: {
  candidate: Candidate;
  application?: Application;
}): ReactElement {
  const { timeZone } = useMe();
  const { id, email, phone, skills, yearsExperience, educationLevel, actions, deletedAt } = candidate;
  const day = (instant: string): string => formatIn(instant, timeZone, 'd MMM yyyy');
  const writeEmail = (): unknown =>
    actions.includes('email')
      ? router.push({ pathname: '/emails/new', params: { candidateId: id, applicationId: application?.id } })
      : reach(`mailto:${encodeURIComponent(email)}`);
  return (
    <Column>
      {application && (
        <RowsCard>
          <ListRow
            icon="briefcase-outline"
            title={application.requisitionTitle}
            detail={dotted(
              `Applied ${day(application.appliedAt)}`,
              application.hiredAt && `hired ${day(application.hiredAt)}`,
            )}
            aside={<StageMark {...application} />}
            onPress={() => router.push(`/requisitions/${application.requisitionId}`)}
          />
        </RowsCard>
      )}
      {!deletedAt && (
        <>
          {application && (
            <ScoreCard application={application}>
              <CvState application={application} />
              {actions.includes('edit') && (
                <Button
                  label={application.score === null ? 'Enter the facts' : 'Correct the facts'}
                  look="plain"
                  small
                  writes
                  onPress={() => router.push(`/candidates/${id}/edit`)}
                />
              )}
            </ScoreCard>
          )}
          <RowsCard>
            <ListRow icon="mail-outline" title={email} detail="Email" onPress={writeEmail} />
            {phone ? (
              <ListRow
                icon="call-outline"
                title={phone}
                detail="Phone"
                onPress={() => reach(`tel:${phone.replace(/[^\d+]/g, '')}`)}
              />
            ) : null}
          </RowsCard>
          <Card title="Background">
            <Facts
              facts={[
                ['Experience', yearsExperience === null ? 'Not known' : counted(yearsExperience, 'year')],
                ['Education', educationLevel ? EDUCATION_LABELS[educationLevel] : 'Not known'],
                ['Source', SOURCE_LABELS[application?.source ?? candidate.source]],
                ['Added', day(candidate.createdAt)],
              ]}
            />
            {skills.length > 0 && (
              <Row wrap>
                {skills.map((skill) => (
                  <Badge key={skill} label={skill} />
                ))}
              </Row>
            )}
          </Card>
          {application?.stageKind === 'hired' && <OnboardingCard applicationId={application.id} />}
        </>
      )}
    </Column>
  );
}
