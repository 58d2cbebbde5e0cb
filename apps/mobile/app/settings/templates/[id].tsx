import { templateApi } from '@hiring/shared/letters';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArchivedTemplate, TemplateEditor } from '@/components/letters/template-editor';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function TemplateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useRead(templateApi.read, { params: { id } }, { fresh: true })} title="Template">
      {(template) =>
        template.archived ? (
          <ArchivedTemplate template={template} />
        ) : (
          <TemplateEditor key={id} template={template} />
        )
      }
    </Loaded>
  );
}
