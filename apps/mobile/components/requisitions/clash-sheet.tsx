import { departmentApi } from '@hiring/shared/headcount';
import { describeChanges, termChanges, type Term } from '@hiring/shared/requisitions';
import { useState, type ReactElement } from 'react';
import { Button, Icon, ListRow, RowsCard, Section, Sheet, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useMemberName } from '@/lib/members';
import { useAll } from '@/lib/queries';
import type { OpenClash } from '@/lib/requisitions/use-draft';

export function ClashSheet({ clash: { names, mine, theirs, answer } }: { clash: OpenClash }): ReactElement {
  const [yielded, setYielded] = useState<Term[]>([]);
  const memberName = useMemberName();
  const departments = useAll(departmentApi.list).data;
  const nameOf = (id: string): string | undefined =>
    memberName(id) ?? departments?.find((each) => each.id === id)?.name;
  const differences = describeChanges(termChanges(theirs, mine, names), { locale: useMe().locale, nameOf });

  function side(term: Term, title: string, isTheirs: boolean): ReactElement {
    const isChosen = yielded.includes(term) === isTheirs;
    return (
      <ListRow
        title={title}
        detail={`${isTheirs ? 'Theirs' : 'Yours'}${isChosen ? ', kept' : ''}`}
        aside={<Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} color="action" size={22} />}
        onPress={() => setYielded([...yielded.filter((each) => each !== term), ...(isTheirs ? [term] : [])])}
      />
    );
  }
  return (
    <Sheet
      title="Someone else edited this too"
      onClose={() => answer()}
      footer={<Button label="Continue" grow onPress={() => answer(yielded)} />}
    >
      <Txt>Choose which to keep. All other changes, yours and theirs, are kept.</Txt>
      {differences.map(({ term, label, before, after }) => (
        <Section key={term} title={label}>
          <RowsCard>
            {side(term, after, false)}
            {side(term, before, true)}
          </RowsCard>
        </Section>
      ))}
    </Sheet>
  );
}
