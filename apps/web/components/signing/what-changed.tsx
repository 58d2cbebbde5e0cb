import { describeChange, type OfferChange } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { Panel } from '../ui/shell';

export function WhatChanged({ changes }: { changes: OfferChange[] }): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Panel title="Changed since the last version">
      <dl className="flex flex-col gap-3">
        {changes.map((change) => (
          <div key={change.label}>
            <dt className="text-quiet text-sm">{change.label}</dt>
            <dd className="text-title font-semibold">{describeChange(change)}</dd>
          </div>
        ))}
      </dl>
    </Panel>
  );
}
