import type { ReactElement } from 'react';
import { RequisitionEditor } from '@/components/requisitions/editor';

export default function NewRequisitionRoute(): ReactElement {
  return <RequisitionEditor />;
}
