import { formatIn } from '@hiring/shared/format';
import type { Home, TodoKind } from '@hiring/shared/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowsCard, Section, Txt, type IconName } from '@/components/ui';
import { useMe } from '@/lib/me';

const ICONS: Record<TodoKind, IconName> = {
  approval: 'checkmark-done',
  offer: 'document-text',
  requisition: 'briefcase',
  feedback: 'chatbubble-ellipses',
  task: 'checkbox',
  deletion: 'trash',
  setup: 'construct',
};

export function Agenda({ home: { todos, today } }: { home: Home }): ReactElement {
  const { timeZone } = useMe();
  return (
    <>
      <Section title="Needs you">
        {todos.length === 0 && (
          <RowsCard>
            <ListRow
              icon="checkmark"
              tone="good"
              title="You are up to date"
              detail="Decisions and tasks appear here."
            />
            <ListRow
              icon="add"
              title="Need someone new?"
              detail="Raise a hiring request"
              onPress={() => router.push('/requisitions/new')}
            />
          </RowsCard>
        )}
        {todos.map(({ kind, title, detail, path }, index) => (
          <RowsCard key={index}>
            <ListRow icon={ICONS[kind]} title={title} detail={detail} onPress={() => router.push(path)} />
          </RowsCard>
        ))}
      </Section>
      {today.length > 0 && (
        <Section title="Today">
          {today.map(({ start, title, detail, path }) => (
            <RowsCard key={path}>
              <ListRow
                lead={
                  <Txt kind="strong" color="action">
                    {formatIn(start, timeZone, 'HH:mm')}
                  </Txt>
                }
                title={title}
                detail={detail}
                onPress={() => router.push(path)}
              />
            </RowsCard>
          ))}
        </Section>
      )}
    </>
  );
}
