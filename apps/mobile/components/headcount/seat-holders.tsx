import { counted, dotted } from '@hiring/shared/format';
import { headcountApi, SEAT_COLUMNS, type SeatColumn } from '@hiring/shared/headcount';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, Loaded, RowsCard, Txt } from '@/components/ui';
import { useRead } from '@/lib/queries';

/** The requisitions behind one of a department's numbers, or behind all the seats that it uses. */
export function SeatHolders({
  departmentId,
  column,
}: {
  departmentId: string;
  column?: SeatColumn;
}): ReactElement {
  return (
    <Loaded query={useRead(headcountApi.holders, { params: { id: departmentId }, query: { column } })}>
      {({ items, hidden, more }) => (
        <>
          {items.length > 0 && (
            <RowsCard>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  title={item.title}
                  detail={dotted(...SEAT_COLUMNS.map((each) => item[each] > 0 && `${item[each]} ${each}`))}
                  onPress={() => router.push(`/requisitions/${item.id}`)}
                />
              ))}
            </RowsCard>
          )}
          {items.length + hidden === 0 && <Txt color="quiet">No seats are {column ?? 'used'}.</Txt>}
          {hidden > 0 && (
            <Txt kind="quiet">{counted(hidden, 'seat')} on requisitions that are not yours to read.</Txt>
          )}
          {more > 0 && <Txt kind="quiet">{counted(more, 'more seat')} on older requisitions.</Txt>}
        </>
      )}
    </Loaded>
  );
}
