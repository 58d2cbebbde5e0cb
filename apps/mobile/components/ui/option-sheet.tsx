import { fold } from '@hiring/shared/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { SearchField } from './text-field';
import { Txt } from './txt';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** Options from a table of labels. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  chosen: (Value | null | undefined)[];
  onPick: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** Says what to do while there are no options at all. */
  whenNone?: string;
}

/** The list behind a choice field or a filter chip. A long one can be searched. */
export function OptionSheet<Value>({
  options,
  chosen,
  onPick,
  whenNone = 'Nothing to choose from yet.',
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail }) =>
    fold(`${label} ${detail ?? ''}`).includes(fold(search.trim())),
  );
  return (
    <Sheet {...sheet}>
      {options.length >= SEARCH_FROM && (
        <SearchField value={search} onChange={setSearch} placeholder="Search" />
      )}
      <Column gap={0}>
        {matches.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
          <ListRow
            key={String(value)}
            title={label}
            detail={detail}
            chosen={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Column>
      {matches.length === 0 && <Txt color="quiet">{options.length > 0 ? 'Nothing matches.' : whenNone}</Txt>}
      {matches.length > MOST_SHOWN && (
        <Txt kind="quiet">Search to see the other {matches.length - MOST_SHOWN}.</Txt>
      )}
    </Sheet>
  );
}
