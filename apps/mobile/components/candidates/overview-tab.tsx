import { SOURCE_LABELS, type Application, type Candidate } from '@hiring/shared/candidates';
import type { CandidateDocument } from '@hiring/shared/documents';
import { counted, formatIn } from '@hiring/shared/format';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { OnboardingCard } from '@/components/onboarding/onboarding-card';
import { Badge, Button, Card, Column, Facts, Later, ListRow, Notice, Row, RowsCard } from '@/components/ui';
import { useDocuments } from '@/lib/documents/use-documents';
import { useMe } from '@/lib/me';
import { openLink } from '@/lib/open-link';
import { refreshAll } from '@/lib/queries';
import { ApplicationCard } from './application-card';
import { ScoreCard } from './score-card';

/** The CV that an application is scored on. */
function useNewestCv(candidateId: string, applicationId: string | undefined): CandidateDocument | undefined {
  return useDocuments(candidateId)
    .data?.filter((file) => file.kind === 'cv' && (file.applicationId ?? applicationId) === applicationId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0];
}

function CvState({ cv, score }: { cv?: CandidateDocument; score: number | null }): ReactElement | null {
  // The CV was read between loading the record and loading its documents.
  const isBehind = cv?.parseStatus === 'done' && score === null;
  useEffect(() => void (isBehind && refreshAll()), [isBehind]);
  if (cv?.parseStatus === 'pending') return <Notice message="The CV is being read." />;
  if (cv?.parseStatus !== 'failed') return null;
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
  const cv = useNewestCv(id, application?.id);
  const writeEmail = (): unknown =>
    actions.includes('email')
      ? router.push({ pathname: '/emails/new', params: { candidateId: id, applicationId: application?.id } })
      : openLink(`mailto:${encodeURIComponent(email)}`);
  return (
    <Column>
      {application && <ApplicationCard application={application} />}
      {!deletedAt && (
        <>
          <RowsCard>
            <ListRow icon="mail-outline" title="Write an email" detail={email} onPress={writeEmail} />
            {phone ? (
              <ListRow
                icon="call-outline"
                title="Call"
                detail={phone}
                onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
              />
            ) : null}
            {cv && (
              <ListRow
                icon="document-text-outline"
                title="Read the CV"
                detail={cv.fileName}
                onPress={() => router.push(`/documents/${cv.id}`)}
              />
            )}
          </RowsCard>
          {application && (
            <ScoreCard application={application}>
              <CvState cv={cv} score={application.score} />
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
          <Later>
            <Card title="Background">
              <Facts
                facts={[
                  ['Experience', yearsExperience === null ? 'Not known' : counted(yearsExperience, 'year')],
                  ['Education', educationLevel ? EDUCATION_LABELS[educationLevel] : 'Not known'],
                  ['Source', SOURCE_LABELS[application?.source ?? candidate.source]],
                  ['Added', formatIn(candidate.createdAt, timeZone, 'd MMM yyyy')],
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
          </Later>
        </>
      )}
    </Column>
  );
}
