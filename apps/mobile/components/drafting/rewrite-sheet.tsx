import { proseSections, replaceSection, REWRITE_LABELS, REWRITES } from '@hiring/shared/drafting';
import type { Draft, JobFacts, Rewrite, Section } from '@hiring/shared/drafting';
import { plainText } from '@hiring/shared/rich-text';
import { useState, type ReactElement } from 'react';
import { RichTextView } from '@/components/editor/rich-text-view';
import { Button, Card, Chip, ListRow, Notice, Row, Sheet, TextField, Txt } from '@/components/ui';
import { useWriting } from '@/lib/drafting/use-writing';
import { DraftFailure } from './draft-failure';
import { WritingStatus } from './draft-progress';

const PREVIEW_CHARS = 70;
const nameOf = ({ heading }: Section): string => heading || 'Opening text';

interface RewriteSheetProps {
  html: string;
  facts: JobFacts & { title: string };
  /** Gets the whole description, with the section replaced. */
  onUse: (html: string) => void;
  onClose: () => void;
}

function SectionRewrite({
  section,
  html,
  facts,
  onUse,
  onClose,
}: RewriteSheetProps & { section: Section }): ReactElement {
  const [rewrite, setRewrite] = useState<Rewrite>();
  const [instruction, setInstruction] = useState('');
  const [result, setResult] = useState<Draft>();
  const writing = useWriting(setResult);

  function start(kind: Rewrite): void {
    setResult(undefined);
    writing.start({
      kind: 'rewrite',
      body: { ...facts, heading: section.heading, html: section.html, rewrite: kind, instruction },
    });
  }
  function choose(kind: Rewrite): void {
    setRewrite(kind);
    if (kind !== 'custom') start(kind);
  }
  function use(): void {
    if (result) onUse(replaceSection(html, section, result.html));
    onClose();
  }

  const after = result?.html ?? writing.progress?.html;
  const footer = writing.progress ? (
    <Button label="Stop" icon="stop" look="plain" grow onPress={writing.stop} />
  ) : (
    <>
      <Button label="Keep mine" look="plain" onPress={onClose} />
      <Button label="Use the new text" grow disabled={!result} onPress={use} />
    </>
  );
  return (
    <Sheet title={nameOf(section)} onClose={onClose} footer={footer}>
      <Row wrap style={{ rowGap: 0 }}>
        {REWRITES.map((kind) => (
          <Chip
            key={kind}
            label={REWRITE_LABELS[kind]}
            selected={kind === rewrite}
            onPress={() => choose(kind)}
          />
        ))}
      </Row>
      {rewrite === 'custom' && (
        <>
          <TextField
            label="What should change?"
            placeholder="Mention the month-end close"
            maxLength={300}
            value={instruction}
            onChange={setInstruction}
          />
          <Button
            label="Rewrite"
            icon="sparkles"
            look="plain"
            small
            disabled={!instruction.trim()}
            onPress={() => start('custom')}
          />
        </>
      )}
      {writing.failure && rewrite && (
        <DraftFailure failure={writing.failure} onRetry={() => start(rewrite)} />
      )}
      <Card>
        <Txt kind="kicker">Before</Txt>
        <RichTextView html={section.html} />
      </Card>
      {after !== undefined && (
        <Card accent>
          {writing.progress ? (
            <WritingStatus progress={writing.progress} />
          ) : (
            <Txt kind="kicker" color="action">
              After · not saved
            </Txt>
          )}
          <RichTextView html={after} />
          {result?.findings.map(({ message }, index) => (
            <Notice key={index} tone="waiting" message={message} />
          ))}
        </Card>
      )}
    </Sheet>
  );
}

export function RewriteSheet(props: RewriteSheetProps): ReactElement {
  const sections = proseSections(props.html);
  const [section, setSection] = useState(sections.length === 1 ? sections[0] : undefined);
  if (section) return <SectionRewrite {...props} section={section} />;
  return (
    <Sheet title="Which section?" onClose={props.onClose}>
      {sections.map((each) => {
        const words = plainText(each.html).replaceAll('\n', ' · ');
        const detail = words.length > PREVIEW_CHARS ? `${words.slice(0, PREVIEW_CHARS)}…` : words;
        return (
          <ListRow key={each.start} title={nameOf(each)} detail={detail} onPress={() => setSection(each)} />
        );
      })}
    </Sheet>
  );
}
