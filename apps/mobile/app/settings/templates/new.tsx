import type { ReactElement } from 'react';
import { TemplateEditor } from '@/components/letters/template-editor';

export default function NewTemplateRoute(): ReactElement {
  return <TemplateEditor />;
}
