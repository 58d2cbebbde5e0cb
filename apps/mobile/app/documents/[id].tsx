import { documentApi, PDF } from '@hiring/shared/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocxBody, PdfBody } from '@/components/documents/document-body';
import { Button, Loaded, Page } from '@/components/ui';
import { download } from '@/lib/documents/download';
import { useRead } from '@/lib/queries';

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useRead(documentApi.read, { params: { id } })} title="Document">
      {(document) => (
        <Page
          title={document.fileName}
          scroll={document.mime !== PDF}
          footer={
            <Button label="Download" icon="download-outline" grow writes onPress={() => download(document)} />
          }
        >
          {document.mime === PDF ? <PdfBody id={id} /> : <DocxBody id={id} />}
        </Page>
      )}
    </Loaded>
  );
}
