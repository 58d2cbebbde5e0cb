import { coverApi } from '@hiring/shared/approvals';
import { useState, type ReactElement } from 'react';
import { CoverCard } from '@/components/approvals/cover-card';
import { CoverSheet } from '@/components/approvals/cover-sheet';
import { Button, Loaded, Page } from '@/components/ui';
import { useAll } from '@/lib/queries';

export default function CoverRoute(): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title="Cover for absence"
      footer={<Button label="Arrange cover" icon="add" grow writes onPress={() => setAdding(true)} />}
    >
      <Loaded
        query={useAll(coverApi.list)}
        empty={{
          icon: 'airplane-outline',
          title: 'No cover is arranged',
          message: 'Going away? Choose who decides your approvals until you are back.',
        }}
      >
        {(covers) => covers.map((cover) => <CoverCard key={cover.id} cover={cover} />)}
      </Loaded>
      {adding && <CoverSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
