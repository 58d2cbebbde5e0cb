import {
  timelineApi,
  type Candidate,
  type TimelineEntry,
  type TimelineType,
} from '@hiring/shared/candidates';
import { dotted, formatInstant } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  DeliveryNotice,
  IconTile,
  Loaded,
  Row,
  Txt,
  type IconName,
} from '@/components/ui';
import { useMe } from '@/lib/me';
import { useUnsentNotes } from '@/lib/notes/use-notes';
import { usePaged } from '@/lib/queries';
import { UnsentNotesOn } from './unsent-notes';

const KINDS: Record<TimelineType, { icon: IconName; title?: string }> = {
  note: { icon: 'create-outline', title: 'Note' },
  email_out: { icon: 'paper-plane-outline', title: 'Email to the candidate' },
  email_in: { icon: 'mail-open-outline', title: 'Reply' },
  stage_change: { icon: 'arrow-forward-outline' },
  system: { icon: 'flag-outline' },
};

function Entry({ entry, job }: { entry: TimelineEntry; job?: string }): ReactElement {
  const { timeZone } = useMe();
  const { icon, title } = KINDS[entry.type];
  return (
    <Card>
      <Row gap="gap" top>
        <IconTile name={icon} size={36} />
        <Column gap="xs" grow>
          {title && <Txt kind="strong">{title}</Txt>}
          {entry.subject ? <Txt kind="label">{entry.subject}</Txt> : null}
          <Txt selectable>{entry.body}</Txt>
          <Txt kind="quiet">{dotted(entry.authorName, formatInstant(entry.at, timeZone), job)}</Txt>
        </Column>
      </Row>
      <DeliveryNotice delivery={entry.delivery} />
    </Card>
  );
}

export function TimelineTab({ candidate: { id, applications } }: { candidate: Candidate }): ReactElement {
  const query = usePaged(timelineApi.list, { params: { id } });
  // A note whose answer was lost is on the server and still in the queue.
  const unsent = useUnsentNotes().map((note) => note.id);
  const jobOf = ({ applicationId }: TimelineEntry): string | undefined =>
    applications.length > 1
      ? applications.find((each) => each.id === applicationId)?.requisitionTitle
      : undefined;
  return (
    <Column>
      <UnsentNotesOn candidateId={id} />
      <Loaded
        query={query}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'Nothing here yet',
          message: 'Notes, emails and stage changes appear here.',
        }}
      >
        {(entries) =>
          entries
            .filter((entry) => !unsent.includes(entry.id))
            .map((entry) => <Entry key={entry.id} entry={entry} job={jobOf(entry)} />)
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          label="Show older"
          look="plain"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
