import type { ReactElement, ReactNode } from 'react';
import { confirmDiscard } from '@/lib/confirm';
import { Button, type ButtonProps } from './button';
import { Sheet } from './sheet';
import { Txt } from './txt';

interface FormSheetProps {
  title: string;
  /** What pressing the button will do. */
  lead?: string;
  form: { busy: boolean; unsaved: boolean };
  action: ButtonProps;
  /** Stands before the main button, as "Remove" does. */
  other?: ButtonProps | false;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Closing it asks first if something was typed. */
export function FormSheet({
  title,
  lead,
  form,
  action,
  other,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  async function close(): Promise<void> {
    if (!form.unsaved || (await confirmDiscard('Discard what you typed?'))) onClose();
  }
  const footer = (
    <>
      {other && <Button look="plain" writes {...other} />}
      <Button grow writes busy={form.busy} {...action} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => void close()} footer={footer}>
      {lead && <Txt>{lead}</Txt>}
      {children}
    </Sheet>
  );
}
