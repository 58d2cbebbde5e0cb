import {
  DOCUMENT_KIND_LABELS,
  documentApi,
  formatFileSize,
  type CandidateDocument,
  type CvFacts,
} from '@hiring/shared/documents';
import { counted, dotted, formatAge } from '@hiring/shared/format';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  ListRow,
  MoreMenu,
  Notice,
  Row,
  Txt,
  type IconName,
} from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { download } from '@/lib/documents/download';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

const ICONS: Record<CandidateDocument['kind'], IconName> = {
  cv: 'document-text-outline',
  other: 'document-attach-outline',
  offer_signed: 'ribbon-outline',
};

function summaryOf({ yearsExperience, educationLevel, skills }: CvFacts): string {
  return dotted(
    counted(yearsExperience, 'year'),
    educationLevel !== 'none' && EDUCATION_LABELS[educationLevel],
    counted(skills.length, 'skill'),
  );
}

function Reading({ document }: { document: CandidateDocument }): ReactElement {
  const { id, parseStatus, parseError, parsed, actions } = document;
  const retry = useAction(documentApi.retry);
  if (parseStatus === 'failed') {
    const canRetry = actions.includes('retry');
    return (
      <Notice
        tone="waiting"
        message={`${parseError} It gives no score.${canRetry ? ' You can enter the facts on the record yourself.' : ''}`}
      >
        {canRetry && (
          <Button
            label="Retry"
            look="plain"
            icon="refresh"
            small
            writes
            busy={retry.busy}
            onPress={() => retry.press({ params: { id } })}
          />
        )}
      </Notice>
    );
  }
  return (
    <>
      <Divider />
      <Row aria-live="polite">
        <Badge label={parsed ? 'Read' : 'Reading…'} tone={parsed ? 'good' : 'action'} />
        <Txt kind="quiet" grow>
          {parsed ? summaryOf(parsed) : 'The score follows in a moment.'}
        </Txt>
      </Row>
    </>
  );
}

export function DocumentCard({
  document,
  jobTitle,
}: {
  document: CandidateDocument;
  jobTitle?: string;
}): ReactElement {
  const { id, kind, fileName, sizeBytes, createdAt, actions } = document;
  const { timeZone } = useMe();
  const remove = useAction(documentApi.remove, { done: 'File deleted' });

  async function askToDelete(): Promise<void> {
    const message = `${fileName} is removed for good.${kind === 'cv' ? ' Scores are worked out again without it.' : ''}`;
    if (await confirm({ title: 'Delete this file?', message, yes: 'Delete', danger: true }))
      await remove.press({ params: { id } });
  }

  return (
    <Card>
      <Row gap={0} style={{ marginVertical: -10 }}>
        <Column grow>
          <ListRow
            icon={ICONS[kind]}
            tone={kind === 'offer_signed' ? 'good' : undefined}
            title={fileName}
            detail={dotted(
              DOCUMENT_KIND_LABELS[kind],
              jobTitle,
              formatFileSize(sizeBytes),
              formatAge(createdAt, timeZone),
            )}
            aside={null}
            onPress={() => router.push(`/documents/${id}`)}
          />
        </Column>
        <MoreMenu
          label="File actions"
          items={[
            { label: 'Download', icon: 'download-outline', writes: true, onPress: () => download(document) },
            actions.includes('delete') && {
              label: 'Delete',
              icon: 'trash-outline',
              danger: true,
              writes: true,
              onPress: askToDelete,
            },
          ]}
        />
      </Row>
      {kind === 'cv' && <Reading document={document} />}
    </Card>
  );
}
