import type { ReactElement, ReactNode } from 'react';
import { useLeaveGuard } from '@/lib/navigation';
import type { Form } from '@/lib/form';
import { Button } from './button';
import { Page } from './page';

interface FormPageProps<Values> {
  title: string;
  form: Pick<Form<never, Values>, 'submit' | 'busy' | 'unsaved'>;
  /** Gets the validated values. If it rejects, the objections stand under their fields. */
  onSave: (values: Values) => Promise<unknown>;
  saveLabel?: string;
  /** Holds Save back while something that the form needs is still arriving. */
  waiting?: boolean;
  /** To the right of the title. */
  actions?: ReactNode;
  /** Another button, to the left of Save. */
  before?: ReactNode;
  /** For someone who may only look: there is no bottom bar. */
  readOnly?: boolean;
  children: ReactNode;
}

/** A screen that is one form: Save stands in the bottom bar, and leaving asks about unsaved text. */
export function FormPage<Values>({
  form,
  onSave,
  saveLabel = 'Save',
  waiting,
  before,
  readOnly,
  ...page
}: FormPageProps<Values>): ReactElement {
  useLeaveGuard(form.unsaved);
  const footer = (
    <>
      {before}
      <Button
        label={saveLabel}
        grow
        writes
        disabled={waiting}
        busy={form.busy}
        onPress={form.submit(onSave)}
      />
    </>
  );
  return <Page {...page} footer={!readOnly && footer} />;
}
