import type { Term } from '@hiring/shared/requisitions';
import { useState, type ReactElement } from 'react';
import { Button, Icon, ListRow, RowsCard, Section, Sheet, Txt } from '@/components/ui';
import { useDifferences } from '@/lib/requisitions/use-differences';
import type { OpenClash } from '@/lib/requisitions/use-draft';

export function ClashSheet({ clash: { names, mine, theirs, answer } }: { clash: OpenClash }): ReactElement {
  const [yielded, setYielded] = useState<Term[]>([]);
  const differences = useDifferences(theirs, mine, names);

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
