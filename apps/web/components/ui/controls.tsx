import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';

const LOOKS = { main: 'bg-action text-on-action', plain: 'border-line bg-field text-title border' };

export function buttonStyle(look: keyof typeof LOOKS = 'main'): string {
  return `inline-flex min-h-12 cursor-pointer items-center justify-center rounded-full px-6 font-bold active:opacity-80 disabled:opacity-50 ${LOOKS[look]}`;
}

export function Button({
  look,
  ...props
}: ComponentProps<'button'> & { look?: keyof typeof LOOKS }): ReactElement {
  return <button type="button" className={buttonStyle(look)} {...props} />;
}

interface Labelled {
  label: ReactNode;
  hint?: string;
  error?: string;
}

const BOX =
  'rounded-field border-line bg-field text-title aria-invalid:border-bad min-h-12 w-full border px-4 py-3';

function Note({ id, hint, error }: Omit<Labelled, 'label'> & { id: string }): ReactElement {
  return (
    <p id={id} aria-live="polite" className={`text-sm empty:hidden ${error ? 'text-bad' : 'text-quiet'}`}>
      {error ?? hint}
    </p>
  );
}

function Framed({
  label,
  hint,
  error,
  children,
}: Labelled & { children: (props: object) => ReactNode }): ReactElement {
  const id = useId();
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="text-title text-sm font-bold">
        {label}
      </label>
      {children({ id, className: BOX, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` })}
      <Note id={`${id}-note`} hint={hint} error={error} />
    </div>
  );
}

export function Input({ label, hint, error, ...input }: Labelled & ComponentProps<'input'>): ReactElement {
  return <Framed {...{ label, hint, error }}>{(frame) => <input {...frame} {...input} />}</Framed>;
}

export function TextArea({
  label,
  hint,
  error,
  ...area
}: Labelled & ComponentProps<'textarea'>): ReactElement {
  return <Framed {...{ label, hint, error }}>{(frame) => <textarea rows={4} {...frame} {...area} />}</Framed>;
}

/** A checkbox, or with `type="radio"` one option of a choice. */
export function Tick({ label, hint, error, ...input }: Labelled & ComponentProps<'input'>): ReactElement {
  const id = useId();
  return (
    <div>
      <label className="flex min-h-11 cursor-pointer items-start gap-3 py-2">
        <input
          type="checkbox"
          className="accent-action mt-0.5 size-5 shrink-0"
          aria-describedby={id}
          {...input}
        />
        <span>{label}</span>
      </label>
      <Note id={id} hint={hint} error={error} />
    </div>
  );
}
