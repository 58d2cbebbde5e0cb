import { headcountApi, SEAT_COLUMNS, SEAT_LABELS } from '@hiring/shared/headcount';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BudgetHistory } from '@/components/headcount/budget-history';
import { DepartmentCard } from '@/components/headcount/department-card';
import { SeatHolders } from '@/components/headcount/seat-holders';
import { Button, Loaded, Page, Section } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';

export default function DepartmentRoute(): ReactElement {
  const { id, column: opened } = useLocalSearchParams<{ id: string; column?: string }>();
  const [column, setColumn] = useState(SEAT_COLUMNS.find((each) => each === opened));
  const isAdmin = useMe().can('administer');
  return (
    <Loaded
      query={useRead(headcountApi.effect, { params: { id }, query: { requested: 0 } })}
      title="Department"
    >
      {(row) => (
        <Page
          title="Department"
          footer={
            isAdmin && (
              <Button
                label="Edit department"
                grow
                writes
                onPress={() => router.push(`/headcount/${id}/edit`)}
              />
            )
          }
        >
          <DepartmentCard row={row} onOpen={setColumn} />
          <Section title={`${column ? SEAT_LABELS[column] : 'Used'} seats`}>
            <SeatHolders departmentId={id} column={column} />
          </Section>
          {isAdmin && <BudgetHistory departmentId={id} />}
        </Page>
      )}
    </Loaded>
  );
}
