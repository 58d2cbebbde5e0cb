import type { ReactElement, ReactNode } from 'react';
import { Button, Sheet, Txt, type ButtonProps } from '@/components/ui';
import { confirm } from '@/lib/confirm';

interface FormSheetProps {
  title: string;
  /** What pressing the button will do. */
  lead: string;
  form: { busy: boolean; unsaved: boolean };
  action: ButtonProps;
  onClose: () => void;
  children: ReactNode;
}

/** A short form over an offer. Closing it asks first if something was typed. */
export function FormSheet({ title, lead, form, action, onClose, children }: FormSheetProps): ReactElement {
  async function close(): Promise<void> {
    const question = { title: 'Discard what you typed?', yes: 'Discard', no: 'Keep editing', danger: true };
    if (!form.unsaved || (await confirm(question))) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Button grow writes busy={form.busy} {...action} />}
    >
      <Txt>{lead}</Txt>
      {children}
    </Sheet>
  );
}
