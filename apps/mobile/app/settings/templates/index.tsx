import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TemplateList } from '@/components/letters/template-list';
import { Button, Chip, ChipStrip, Loaded, Page } from '@/components/ui';
import { useTemplates } from '@/lib/letters/queries';

export default function TemplatesRoute(): ReactElement {
  const [archived, setArchived] = useState(false);
  return (
    <Page
      title="Offer templates"
      footer={
        <Button
          label="New template"
          icon="add"
          grow
          writes
          onPress={() => router.push('/settings/templates/new')}
        />
      }
    >
      <ChipStrip>
        <Chip label="In use" selected={!archived} onPress={() => setArchived(false)} />
        <Chip label="Archived" selected={archived} onPress={() => setArchived(true)} />
      </ChipStrip>
      <Loaded
        query={useTemplates(archived)}
        empty={{
          icon: 'archive-outline',
          title: 'Nothing is archived',
          message: 'Archive a template from its menu to take it out of use.',
        }}
      >
        {(templates) => <TemplateList templates={templates} />}
      </Loaded>
    </Page>
  );
}
