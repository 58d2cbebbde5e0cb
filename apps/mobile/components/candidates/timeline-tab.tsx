import { timelineApi, type Candidate, type TimelineEntry } from '@hiring/shared/candidates';
import type { ReactElement } from 'react';
import { Button, Card, Column, Loaded } from '@/components/ui';
import { useUnsentNotes } from '@/lib/notes/use-notes';
import { usePaged } from '@/lib/queries';
import { Entry } from './timeline-entry';
import { UnsentNotesOn } from './unsent-notes';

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
        {(entries) => (
          <Card style={{ gap: 0 }}>
            {entries
              .filter((entry) => !unsent.includes(entry.id))
              .map((entry, index, { length }) => (
                <Entry key={entry.id} entry={entry} job={jobOf(entry)} isLast={index === length - 1} />
              ))}
          </Card>
        )}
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
