import { applyFix, proseSections } from '@hiring/shared/drafting';
import { useState, type ReactElement } from 'react';
import { EditorPage } from '@/components/editor/editor-page';
import { TextEditor } from '@/components/editor/text-editor';
import { Badge, Button, MoreMenu, Row, Sheet } from '@/components/ui';
import { confirmDiscard } from '@/lib/confirm';
import type { ProposalSource } from '@/lib/drafting/use-description';
import type { Drafting } from '@/lib/drafting/use-drafting';
import { useKeyboardIsOpen } from '@/lib/keyboard';
import { BriefFields } from './brief-fields';
import { DraftFailure } from './draft-failure';
import { DraftProgress } from './draft-progress';
import { ReuseSheet } from './reuse-sheet';
import { ReviewCard } from './review-card';
import { RewriteSheet } from './rewrite-sheet';

const SOURCES: Record<ProposalSource, { badge: string; accept: string }> = {
  ai: { badge: 'AI draft · not saved', accept: 'Use this draft' },
  outline: { badge: 'Outline · not saved', accept: 'Use this outline' },
  reused: { badge: 'Reused text · not saved', accept: 'Use this text' },
};

interface DescriptionEditorProps {
  drafting: Drafting;
  onCriteria: () => void;
  onClose: () => void;
}

function Footer({
  drafting: { description, writing, stop },
  onClose,
}: Omit<DescriptionEditorProps, 'onCriteria'>): ReactElement {
  const { proposal, hasOwnText } = description;
  if (writing.progress) return <Button label="Stop" icon="stop" look="plain" grow onPress={stop} />;
  if (!proposal) return <Button label="Done" grow onPress={onClose} />;
  return (
    <>
      <Button label="Discard" look="plain" onPress={hasOwnText ? description.discard : onClose} />
      <Button
        label={hasOwnText ? 'Replace my text' : SOURCES[proposal.source].accept}
        grow
        onPress={description.accept}
      />
    </>
  );
}

export function DescriptionEditor({ drafting, onCriteria, onClose }: DescriptionEditorProps): ReactElement {
  const { description, writing, review, facts } = drafting;
  const { proposal, html } = description;
  const [sheet, setSheet] = useState<'brief' | 'rewrite' | 'reuse'>();
  const isTyping = useKeyboardIsOpen();
  const closeSheet = (): void => setSheet(undefined);
  const hasTitle = Boolean(facts.title);
  const canRewrite = hasTitle && !writing.progress && proseSections(html).length > 0;

  /** The person's changes to a proposal are not lost without a question. */
  const droppingProposal = (next: () => void) => async (): Promise<void> => {
    if (!proposal?.isEdited || (await confirmDiscard('Discard your changes to this draft?'))) next();
  };
  const close = droppingProposal(() => {
    writing.stop();
    description.discard();
    onClose();
  });
  const outline = droppingProposal(drafting.outline);
  const redraft = droppingProposal(() => {
    closeSheet();
    drafting.draft();
  });

  const menu = (
    <MoreMenu
      label="Other ways to start"
      items={[
        hasTitle && {
          label: 'Change notes and style',
          icon: 'options-outline',
          onPress: () => setSheet('brief'),
        },
        hasTitle && { label: 'Start from an outline', icon: 'list-outline', onPress: outline },
        {
          label: 'Reuse an earlier one',
          icon: 'copy-outline',
          onPress: droppingProposal(() => setSheet('reuse')),
        },
      ]}
    />
  );

  return (
    <EditorPage
      title="Job description"
      actions={!writing.progress && menu}
      footer={<Footer drafting={drafting} onClose={() => void close()} />}
      onClose={() => void close()}
    >
      {writing.progress ? (
        <DraftProgress progress={writing.progress} />
      ) : (
        <>
          {writing.failure && !isTyping && (
            <DraftFailure failure={writing.failure} onRetry={redraft} onOutline={outline} />
          )}
          <Row spread wrap style={{ rowGap: 0 }}>
            {proposal && (
              <Badge
                label={SOURCES[proposal.source].badge}
                tone="action"
                icon={proposal.source === 'ai' ? 'sparkles' : undefined}
              />
            )}
            {description.undo && (
              <Button label="Undo" icon="arrow-undo-outline" look="link" onPress={description.undo} />
            )}
            {hasTitle && !writing.failure && (
              <Button
                label={proposal?.source === 'ai' ? 'Redraft' : 'Draft with AI'}
                icon={proposal?.source === 'ai' ? 'refresh' : 'sparkles'}
                look="link"
                writes
                onPress={redraft}
              />
            )}
          </Row>
          <TextEditor
            label="Job description"
            placeholder="Describe the role, the work and who would do it well."
            html={html}
            revision={description.revision}
            onChange={description.type}
            highlights={review.highlights}
          />
          {!isTyping && (
            <ReviewCard
              review={review}
              onFix={(finding) => description.change(applyFix(html, finding))}
              onCriteria={onCriteria}
              onRewrite={canRewrite ? () => setSheet('rewrite') : undefined}
            />
          )}
        </>
      )}
      {sheet === 'brief' && (
        <Sheet
          title="Notes and style"
          onClose={closeSheet}
          footer={<Button label="Draft with AI" icon="sparkles" grow writes onPress={redraft} />}
        >
          <BriefFields brief={drafting.brief} onChange={drafting.setBrief} unfolded />
        </Sheet>
      )}
      {sheet === 'rewrite' && (
        <RewriteSheet html={html} facts={facts} onUse={description.change} onClose={closeSheet} />
      )}
      {sheet === 'reuse' && (
        <ReuseSheet
          title={facts.title}
          onPick={(picked) => {
            closeSheet();
            description.propose('reused', picked);
          }}
          onClose={closeSheet}
        />
      )}
    </EditorPage>
  );
}
