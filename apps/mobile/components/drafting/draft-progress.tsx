import { counted } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RichTextView } from '@/components/editor/rich-text-view';
import { Card, Row, Txt } from '@/components/ui';
import type { Progress } from '@/lib/drafting/use-writing';
import { space, TARGET } from '@/lib/theme';

export function WritingStatus({ progress: { ahead } }: { progress: Progress }): ReactElement {
  return (
    <Row role="status" style={{ minHeight: TARGET }}>
      <ActivityIndicator size={16} aria-hidden />
      <Txt kind="label" color="action" grow>
        {ahead ? `Waiting for the model: ${counted(ahead, 'draft')} ahead` : 'Writing · not saved'}
      </Txt>
    </Row>
  );
}

/** The draft as it arrives. It becomes editable when it is complete or stopped. */
export function DraftProgress({ progress }: { progress: Progress }): ReactElement {
  return (
    <>
      <WritingStatus progress={progress} />
      <Card style={{ flex: 1, padding: 0, overflow: 'hidden' }}>
        <ScrollView contentContainerStyle={{ padding: space.md }}>
          <RichTextView html={progress.html} />
        </ScrollView>
      </Card>
    </>
  );
}
