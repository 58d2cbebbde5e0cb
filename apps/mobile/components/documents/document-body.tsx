import { documentApi } from '@hiring/shared/documents';
import type { ReactElement } from 'react';
import { RichTextView } from '@/components/editor/rich-text-view';
import { Card, Loaded, Notice, Txt } from '@/components/ui';
import { useRead } from '@/lib/queries';
import { PdfView } from './pdf-view';

export function PdfBody({ id }: { id: string }): ReactElement {
  const link = useRead(documentApi.url, { params: { id } }, { fresh: true });
  return <Loaded query={link}>{({ url }) => <PdfView url={url} />}</Loaded>;
}

export function DocxBody({ id }: { id: string }): ReactElement {
  const text = useRead(documentApi.html, { params: { id } }, { fresh: true });
  return (
    <Loaded query={text}>
      {({ html }) => (
        <>
          <Notice
            tone="quiet"
            message="This is the text of a Word file. Download it to see its layout and pictures."
          />
          <Card>{html ? <RichTextView html={html} /> : <Txt>This file has no text.</Txt>}</Card>
        </>
      )}
    </Loaded>
  );
}
