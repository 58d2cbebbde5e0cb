import type { Permission } from '@hiring/shared/access';
import type { ReactElement, ReactNode } from 'react';
import { useLeaveGuard } from '@/lib/navigation';
import type { Form } from '@/lib/form';
import { useMe } from '@/lib/me';
import { Button } from './button';
import { Unavailable } from './loaded';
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
  /** A member without it, who came by a link, is told so before they fill anything in. */
  needs?: Permission;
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
  needs,
  ...page
}: FormPageProps<Values>): ReactElement {
  useLeaveGuard(form.unsaved);
  const me = useMe();
  if (needs && !me.can(needs)) {
    return (
      <Page title={page.title}>
        <Unavailable message="Your role does not allow this. An admin can change it." />
      </Page>
    );
  }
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
