import { applicationApi } from '@hiring/shared/candidates';
import type { ReactElement } from 'react';
import { Button, Column, Loaded, Notice, Row } from '@/components/ui';
import { useDocuments } from '@/lib/documents/use-documents';
import { useUpload } from '@/lib/documents/use-upload';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';
import { DocumentCard } from './document-card';

interface DocumentsTabProps {
  candidateId: string;
  candidateName: string;
  applicationId?: string;
}

export function DocumentsTab({ candidateId, candidateName, applicationId }: DocumentsTabProps): ReactElement {
  const canAdd = useMe().can('recruit');
  const documents = useDocuments(candidateId);
  const applications = useAll(applicationApi.list, { query: { candidateId } }).data ?? [];
  const { upload, sending, problem } = useUpload(candidateId, applicationId);
  const titleOf = (id: string | null): string | undefined =>
    applications.length > 1
      ? applications.find((application) => application.id === id)?.requisitionTitle
      : undefined;

  return (
    <Column>
      {canAdd && (
        <Row>
          <Button
            label="Upload CV"
            icon="cloud-upload-outline"
            small
            grow
            writes
            busy={sending === 'cv'}
            onPress={() => upload('cv')}
          />
          <Button
            label="Add other file"
            look="plain"
            small
            grow
            writes
            busy={sending === 'other'}
            onPress={() => upload('other')}
          />
        </Row>
      )}
      {problem && <Notice tone="bad" message={problem} />}
      <Loaded
        query={documents}
        empty={{
          icon: 'documents-outline',
          title: 'No documents yet',
          message: canAdd
            ? `Upload a CV to score ${candidateName}. A file can be a PDF or DOCX, up to 10 MB.`
            : 'Files for your requisitions appear here.',
        }}
      >
        {(items) =>
          items.map((document) => (
            <DocumentCard key={document.id} document={document} jobTitle={titleOf(document.applicationId)} />
          ))
        }
      </Loaded>
    </Column>
  );
}
