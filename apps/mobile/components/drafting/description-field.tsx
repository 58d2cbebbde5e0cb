import { isAboutFacts, withCriteria, type Criteria, type JobFacts } from '@hiring/shared/drafting';
import { counted } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { RichTextView } from '@/components/editor/rich-text-view';
import { Button, Column, Notice, Row, Txt } from '@/components/ui';
import { useDrafting } from '@/lib/drafting/use-drafting';
import { useLeaveGuard } from '@/lib/navigation';
import { BriefFields } from './brief-fields';
import { DescriptionEditor } from './description-editor';
import { ReuseSheet } from './reuse-sheet';

interface DescriptionFieldProps {
  value: string | null | undefined;
  /** Gets only what the person wrote, edited or accepted. */
  onChange: (html: string) => void;
  facts: JobFacts;
  onCriteria: (criteria: Criteria) => void;
  error?: string;
}

/** A requisition's description: a preview and ways to start, which open the full-screen editor. */
export function DescriptionField({
  value,
  onChange,
  facts,
  onCriteria,
  error,
}: DescriptionFieldProps): ReactElement {
  const drafting = useDrafting(value ?? '', onChange, facts);
  const { description, review } = drafting;
  useLeaveGuard(Boolean(description.proposal?.isEdited));
  const [open, setOpen] = useState<'editor' | 'reuse'>();
  const [askedEarly, setAskedEarly] = useState(false);
  const findings = description.proposal ? [] : (review.findings ?? []);
  const stale = findings.filter(isAboutFacts).length;

  const problem = askedEarly && !drafting.facts.title ? 'Enter the job’s title first.' : error;

  const startWith = (begin: () => void) => (): void => {
    setAskedEarly(!drafting.facts.title);
    if (!drafting.facts.title) return;
    begin();
    setOpen('editor');
  };

  return (
    <Column>
      <Txt kind="heading" role="heading">
        Job description
      </Txt>
      {problem ? <Notice tone="bad" message={problem} /> : null}
      {description.hasOwnText ? (
        <Column>
          <RichTextView html={value ?? ''} maxBlocks={6} />
          {findings.length > 0 && (
            <Notice
              tone={stale ? 'bad' : 'waiting'}
              message={
                stale
                  ? `The description disagrees with the request in ${counted(stale, 'place')}.`
                  : `${counted(findings.length, 'suggestion')} for this text.`
              }
            />
          )}
          <Button
            label="Edit description"
            icon="create-outline"
            look="plain"
            small
            onPress={() => setOpen('editor')}
          />
        </Column>
      ) : (
        <Column gap="sm">
          <BriefFields brief={drafting.brief} onChange={drafting.setBrief} />
          <Button label="Draft with AI" icon="sparkles" onPress={startWith(drafting.draft)} />
          <Button
            label="Start from an outline"
            icon="list-outline"
            look="plain"
            onPress={startWith(drafting.outline)}
          />
          <Row wrap spread>
            <Button label="Write it myself" look="link" onPress={() => setOpen('editor')} />
            <Button label="Reuse an earlier one" look="link" onPress={() => setOpen('reuse')} />
          </Row>
        </Column>
      )}
      {open === 'editor' && (
        <DescriptionEditor
          drafting={drafting}
          onCriteria={() => onCriteria(withCriteria(facts, review.criteria))}
          onClose={() => setOpen(undefined)}
        />
      )}
      {open === 'reuse' && (
        <ReuseSheet
          title={drafting.facts.title}
          onPick={(html) => {
            description.propose('reused', html);
            setOpen('editor');
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Column>
  );
}
