import { markupProblem, type OfferTemplate } from '@hiring/shared/letters';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, OpenerField, Row, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { space, useColors } from '@/lib/theme';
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
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
        <Modal aria-label="Adjust the letter" onRequestClose={() => setOpen(false)}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.card }}>
            <Column gap={0} grow style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
              <Row
                style={{
                  paddingHorizontal: space.md,
                  paddingVertical: space.sm,
                  borderBottomWidth: 1,
                  borderColor: colors.line,
                }}
              >
                <Column gap={0} grow>
                  <Txt kind="heading" role="heading">
                    Adjust the letter
                  </Txt>
                  <Txt kind="quiet">{hint}</Txt>
                </Column>
                <Button label="Done" small onPress={() => setOpen(false)} />
              </Row>
              <LetterEditor value={value ?? template.bodyHtml} onChange={onChange} fields={template.fields} />
            </Column>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </Column>
  );
}
