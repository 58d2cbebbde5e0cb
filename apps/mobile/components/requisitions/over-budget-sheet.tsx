import { counted } from '@hiring/shared/format';
import { seatsUsed } from '@hiring/shared/headcount';
import { requisitionApi, type Terms } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { Column, Notice, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import type { Blocked } from '@/lib/requisitions/use-over-budget';
import { NoteSheet } from './note-sheet';

interface OverBudgetProps {
  id: string;
  blocked: Blocked;
  /** Seats that are asked for and not yet saved, as in a change request. */
  wanted?: Pick<Terms, 'departmentId' | 'headcount'>;
  onAsked?: (id: string) => void;
}

export function OverBudgetSheet({ id, blocked, wanted, onAsked }: OverBudgetProps): ReactElement {
  const { budget, shortfall, usedBy, usedElsewhere, retry, close } = blocked;
  const ask = useAction(requisitionApi.askAdmin, { done: 'Sent to the admins' });
  async function askAdmin(note: string): Promise<void> {
    await ask.run({ params: { id }, body: { note, wanted } });
    close();
    onAsked?.(id);
  }
  const way = useMe().can('administer')
    ? { label: 'Override note', required: true, yes: 'Override', onConfirm: retry }
    : { label: 'Message to the admins', yes: 'Ask an admin', onConfirm: askAdmin };
  const holders = [
    ...usedBy.map((holder) => ({ ...holder, seats: seatsUsed(holder) })),
    ...(usedElsewhere > 0 ? [{ id: 'other', title: 'Other requisitions', seats: usedElsewhere }] : []),
  ];
  return (
    <NoteSheet title="Over budget" onClose={close} {...way}>
      <Notice
        tone="bad"
        message={`${budget.name} is short by ${counted(shortfall, 'seat')}. It uses ${seatsUsed(budget)} of ${budget.budgeted}, and this needs ${budget.requested} more.`}
      />
      <Column gap="xs">
        {holders.length > 0 && <Txt kind="kicker">Its seats go to</Txt>}
        {holders.map((holder) => (
          <Row key={holder.id}>
            <Txt grow>{holder.title}</Txt>
            <Txt kind="label">{counted(holder.seats, 'seat')}</Txt>
          </Row>
        ))}
      </Column>
    </NoteSheet>
  );
}
