import { markupProblem, type OfferTemplate } from '@hiring/shared/letters';
import { useState, type ReactElement } from 'react';
import { EditorPage } from '@/components/editor/editor-page';
import { Button, Card, Column, OpenerField, Row, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { LetterEditor } from './letter-editor';

interface LetterTextFieldProps {
  template: Pick<OfferTemplate, 'bodyHtml' | 'fields' | 'allowsEdits'>;
  /** Null for the template's own text. */
  value: string | null | undefined;
  onChange: (html: string | null) => void;
  error?: string;
}

/** Adjusts a template's text for one offer, in an editor that covers the screen. */
export function LetterTextField({ template, value, onChange, error }: LetterTextFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isAdjusted = typeof value === 'string';
  const hint = template.allowsEdits
    ? 'Changes apply to this offer only.'
    : 'Adjusted text needs approval before it is sent.';

  async function reset(): Promise<void> {
    if (await confirm({ title: 'Discard the adjusted text?', yes: 'Discard', danger: true })) onChange(null);
  }

  return (
    <Column gap={0}>
      <OpenerField
        label="Letter text"
        icon="create-outline"
        shown={isAdjusted ? 'Adjusted for this offer' : 'As in the template'}
        hint={hint}
        error={(isAdjusted && !open ? markupProblem(value, template.fields) : undefined) ?? error}
        onPress={() => setOpen(true)}
      />
      {isAdjusted && (
        <Row>
          <Button label="Use the template's text" look="link" onPress={reset} />
        </Row>
      )}
      {open && (
        <EditorPage
          title="Letter text"
          actions={null}
          onClose={close}
          footer={<Button label="Done" grow onPress={close} />}
        >
          <Txt kind="quiet">{hint}</Txt>
          <Card style={{ flex: 1, padding: 0, overflow: 'hidden' }}>
            <LetterEditor value={value ?? template.bodyHtml} onChange={onChange} fields={template.fields} />
          </Card>
        </EditorPage>
      )}
    </Column>
  );
}
