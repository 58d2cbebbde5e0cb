import type { Candidate, CandidateRow } from '@hiring/shared/candidates';
import { dotted } from '@hiring/shared/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DocumentsTab } from '@/components/documents/documents-tab';
import { InterviewsTab } from '@/components/interviews/interviews-tab';
import { OfferTab } from '@/components/offers/offer-tab';
import { QuestionnairesTab } from '@/components/questionnaires/questionnaires-tab';
import { Avatar, Button, Chip, ChipStrip, Headline, Notice, Page, TabStrip } from '@/components/ui';
import { AddNote } from './add-note';
import { ApplySheet } from './apply-sheet';
import { CandidateCard } from './candidate-card';
import { MoveSheet } from './move-sheet';
import { OverviewTab } from './overview-tab';
import { RecordMenu } from './record-menu';
import { TimelineTab } from './timeline-tab';
import { UnsentNotesOn } from './unsent-notes';

const TABS = {
  overview: 'Overview',
  timeline: 'Timeline',
  documents: 'Documents',
  interviews: 'Interviews',
  questionnaires: 'Questionnaires',
  offer: 'Offer',
};
type Tab = keyof typeof TABS;

const OTHER_TABS = {
  documents: DocumentsTab,
  interviews: InterviewsTab,
  questionnaires: QuestionnairesTab,
  offer: OfferTab,
};

const show = (tab: Tab): void => router.setParams({ tab });

interface CandidateRecordProps {
  candidate: Candidate;
  tab?: string;
  applicationId?: string;
}

export function CandidateRecord({ candidate, applicationId, ...asked }: CandidateRecordProps): ReactElement {
  const [sheet, setSheet] = useState<'move' | 'apply'>();
  const { id, name, applications, actions, deletedAt } = candidate;
  const application = applications.find((each) => each.id === applicationId) ?? applications[0];
  const tab = (!deletedAt && (Object.keys(TABS) as Tab[]).find((key) => key === asked.tab)) || 'overview';
  const OtherTab = tab !== 'overview' && tab !== 'timeline' && OTHER_TABS[tab];
  const close = (): void => setSheet(undefined);

  const main = application
    ? application.actions.includes('move') && { label: 'Move stage', onPress: () => setSheet('move') }
    : actions.includes('apply') && { label: 'Add to a requisition', onPress: () => setSheet('apply') };
  return (
    <Page
      title="Candidate"
      actions={
        <RecordMenu candidate={candidate} applicationId={application?.id} onApply={() => setSheet('apply')} />
      }
      footer={
        actions.includes('note') && (
          <>
            <AddNote
              candidate={candidate}
              application={application}
              isMain={!main}
              onSaved={() => show('timeline')}
            />
            {main && <Button {...main} grow writes />}
          </>
        )
      }
    >
      <Headline
        title={name}
        detail={application ? dotted(application.requisitionTitle, application.stageName) : 'No application'}
        aside={<Avatar name={name} size={52} />}
      />
      {applications.length > 1 && (
        <ChipStrip>
          {applications.map((each) => (
            <Chip
              key={each.id}
              label={each.requisitionTitle}
              selected={each === application}
              onPress={() => router.setParams({ applicationId: each.id })}
            />
          ))}
        </ChipStrip>
      )}
      {deletedAt ? (
        <Notice message="This person's data has been deleted. Only what the analytics count is left." />
      ) : (
        <TabStrip tabs={TABS} value={tab} onChange={show} />
      )}
      {tab === 'overview' && <OverviewTab candidate={candidate} application={application} />}
      {tab === 'timeline' && <TimelineTab candidate={candidate} />}
      {OtherTab && (
        <OtherTab
          key={application?.id}
          candidateId={id}
          candidateName={name}
          applicationId={application?.id}
        />
      )}
      {sheet === 'move' && application && <MoveSheet applications={[application]} onClose={close} />}
      {sheet === 'apply' && <ApplySheet candidate={candidate} onClose={close} />}
    </Page>
  );
}

/** Offline, someone who was only seen in the list can still be given a note. */
export function UnopenedRecord({ row }: { row: CandidateRow }): ReactElement {
  return (
    <Page title="Candidate" footer={<AddNote candidate={row} application={row.application} isMain />}>
      <CandidateCard row={row} />
      <Notice message="The rest of this record is not on this device. It loads when you are back online." />
      <UnsentNotesOn candidateId={row.id} />
    </Page>
  );
}
