import { counted, dotted, formatAge } from '@hiring/shared/format';
import { departmentApi } from '@hiring/shared/headcount';
import type { ReactElement } from 'react';
import { ListRow, Loaded, RowsCard, Section } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';

export function BudgetHistory({ departmentId }: { departmentId: string }): ReactElement {
  const { timeZone } = useMe();
  return (
    <Section title="Budget history">
      <Loaded query={useAll(departmentApi.history, { params: { id: departmentId } })}>
        {(changes) => (
          <RowsCard>
            {changes.map(({ id, before, after, note, memberName, at }) => (
              <ListRow
                key={id}
                title={`${before === null ? 'Set' : `${after > before ? 'Raised' : 'Cut'} from ${before}`} to ${counted(after, 'seat')}`}
                detail={dotted(note, memberName, formatAge(at, timeZone))}
              />
            ))}
          </RowsCard>
        )}
      </Loaded>
    </Section>
  );
}
