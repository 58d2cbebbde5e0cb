import { approvalApi, type ApprovalComment } from '@hiring/shared/approvals';
import { dotted, formatAge } from '@hiring/shared/format';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Avatar, Button, Card, Column, Loaded, Row, TextField, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useLeaveGuard } from '@/lib/navigation';
import { useAction, useAll } from '@/lib/queries';

function Entry({ comment: { kind, authorName, body, at } }: { comment: ApprovalComment }): ReactElement {
  const when = formatAge(at, useMe().timeZone);
  if (kind === 'notice')
    return <Txt kind="quiet">{dotted(body.replace(/\.$/, ''), authorName && `by ${authorName}`, when)}</Txt>;
  return (
    <Row top gap="gap">
      <Avatar name={authorName ?? ''} size={32} />
      <Column gap={0} grow>
        <Txt kind="quiet">{dotted(authorName, when)}</Txt>
        <Txt selectable>{body}</Txt>
      </Column>
    </Row>
  );
}

export function CommentThread({ approvalId }: { approvalId: string }): ReactElement {
  const params = { id: approvalId };
  // A thread may discuss an offer, which the device must not keep.
  const comments = useAll(approvalApi.comments, { params }, { fresh: true });
  const add = useAction(approvalApi.comment);
  // The id lasts until the text changes, so a retry after a lost answer adds nothing.
  const [draft, setDraft] = useState<{ id: string; body: string }>();
  const hasText = Boolean(draft?.body.trim());
  useLeaveGuard(hasText);

  async function send(): Promise<void> {
    if (draft && (await add.press({ params, body: draft }))) setDraft(undefined);
  }

  return (
    <Card title="Comments">
      <Loaded query={comments}>
        {(items) => items.map((each) => <Entry key={each.id} comment={each} />)}
      </Loaded>
      <TextField
        label="Add a comment"
        placeholder="Ask a question, or answer one"
        multiline
        style={{ minHeight: 72 }}
        disabled={add.busy}
        value={draft?.body}
        onChange={(body) => setDraft({ id: randomUUID(), body })}
      />
      {hasText && (
        <Button label="Send comment" icon="send" look="plain" small writes busy={add.busy} onPress={send} />
      )}
    </Card>
  );
}
