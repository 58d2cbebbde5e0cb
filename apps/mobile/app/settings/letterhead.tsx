import { letterheadApi } from '@hiring/shared/letters';
import type { ReactElement } from 'react';
import { LetterheadForm } from '@/components/letters/letterhead-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function LetterheadRoute(): ReactElement {
  return (
    <Loaded query={useRead(letterheadApi.read, {}, { fresh: true })} title="Letterhead">
      {(letterhead) => <LetterheadForm letterhead={letterhead} />}
    </Loaded>
  );
}
