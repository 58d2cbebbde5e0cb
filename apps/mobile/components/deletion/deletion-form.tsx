import { DELETION_DUE_DAYS, deletionApi } from '@hiring/shared/deletion';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, ChoiceField, Headline, Page, Txt, useMemberOptions } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useMembers } from '@/lib/members';
import { useAction } from '@/lib/queries';
import { WHAT_GOES } from './what-goes';

/** Asks for a candidate's deletion, or without one for a member's. */
export function DeletionForm({ candidate }: { candidate?: { id: string; name: string } }): ReactElement {
  const me = useMe();
  const [memberId, setMemberId] = useState(me.id);
  // Members who have left are offered too, until they are erased.
  const members = useMembers().data ?? [];
  const options = useMemberOptions(members.flatMap(({ id, userId }) => (userId ? id : [])));
  const create = useAction(deletionApi.create, { done: 'Request sent' });

  async function send(): Promise<void> {
    const body = candidate ? { candidateId: candidate.id } : { memberId };
    if (await create.press({ body })) router.dismissTo('/settings/deletion');
  }

  return (
    <Page
      title="Request deletion"
      footer={<Button label="Send request" grow writes busy={create.busy} onPress={send} />}
    >
      <Headline
        kicker="Delete the data of"
        title={candidate?.name ?? members.find(({ id }) => id === memberId)?.name ?? me.name}
      />
      <Card>
        {!candidate && me.can('administer') && (
          <ChoiceField
            label="Member"
            hint="For a candidate, start from their record."
            options={options}
            value={memberId}
            onChange={setMemberId}
          />
        )}
        <Txt>{WHAT_GOES[candidate ? 'candidate' : 'member']}</Txt>
        <Txt>
          An admin can do it at any time, and it happens by itself after {DELETION_DUE_DAYS} days. Until then
          you can take the request back.
        </Txt>
      </Card>
    </Page>
  );
}
