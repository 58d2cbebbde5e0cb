import type { ReactElement } from 'react';
import { Column, Divider, Row, Txt } from '@/components/ui';

export interface FigureRow {
  name: string;
  cells: string[];
  /** The row as a sentence. */
  spoken: string;
}

const CELL = { minWidth: 66, textAlign: 'right' } as const;

export function FigureTable({ headings, rows }: { headings: string[]; rows: FigureRow[] }): ReactElement {
  return (
    <Column gap="sm">
      <Row aria-hidden gap={0} style={{ justifyContent: 'flex-end' }}>
        {headings.map((heading) => (
          <Txt key={heading} kind="quiet" style={CELL}>
            {heading}
          </Txt>
        ))}
      </Row>
      <Divider />
      {rows.map(({ name, cells, spoken }) => (
        <Row key={name} gap={0} accessible role="group" aria-label={`${name}: ${spoken}`}>
          <Txt grow>{name}</Txt>
          {cells.map((cell, index) => (
            <Txt key={index} kind="strong" style={CELL}>
              {cell}
            </Txt>
          ))}
        </Row>
      ))}
    </Column>
  );
}
