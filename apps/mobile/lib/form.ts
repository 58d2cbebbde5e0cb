import { isRefusal, plainMessages } from '@hiring/shared/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { revealFieldErrors } from './field-errors';
import { showFailure } from './toast';

export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  values: Input;
  /** The props of one field: `<TextField label="Name" {...form.bind('name')} />`. */
  bind: <Name extends Path<Input>>(name: Name) => Bound<PathValue<Input, Name>>;
  /** A press handler that validates, saves, and puts the server's objections under their fields. */
  submit: (save: (values: Output) => Promise<unknown>) => () => void;
  busy: boolean;
  /** Something typed is neither saved nor being saved; pass it to `useLeaveGuard`. */
  unsaved: boolean;
}

const CHECK_FIELDS = 'Check the marked fields.';

/** A field's own message, or the first among its items. */
function messageIn(error: unknown): string | undefined {
  if (!error || typeof error !== 'object') return undefined;
  const { message } = error as { message?: unknown };
  return typeof message === 'string' ? message : Object.values(error).map(messageIn).find(Boolean);
}

/** A form on the same schema that the server validates with. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): Form<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: plainMessages }),
    defaultValues,
  });
  const { errors, isSubmitted, isSubmitting, isDirty } = form.formState;
  const values = form.watch();
  const shown = useRef(new Set<string>());
  const saving = useRef(false);
  const edits = useRef(0);

  /** There is a message too, in full if no field shows the cause. */
  function report(problems: Record<string, string | undefined>, otherwise?: unknown): void {
    const names = Object.keys(problems);
    revealFieldErrors();
    const isShown = (name: string): boolean =>
      [...shown.current].some((each) => `${each}.`.startsWith(`${name}.`));
    showFailure(names.some(isShown) ? CHECK_FIELDS : (otherwise ?? problems[names[0] ?? ''] ?? CHECK_FIELDS));
  }

  async function trySave(save: (values: Output) => Promise<unknown>, parsed: Output): Promise<void> {
    const editsSent = edits.current;
    try {
      await save(parsed);
      // What was typed meanwhile is still unsaved.
      if (edits.current === editsSent) form.reset(form.getValues());
    } catch (error) {
      const fields = isRefusal(error) ? error.fields : {};
      for (const [name, message] of Object.entries(fields)) form.setError(name as Path<Input>, { message });
      report(fields, error);
    }
  }

  return {
    ...form,
    values,
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
    bind(name) {
      shown.current.add(name);
      return {
        value: get(values, name),
        onChange(value) {
          edits.current++;
          form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
        },
        error: messageIn(get(errors, name)),
      };
    },
    submit: (save) => () => {
      if (saving.current) return;
      saving.current = true;
      void form
        .handleSubmit(
          (parsed) => trySave(save, parsed),
          (found) =>
            report(Object.fromEntries(Object.keys(found).map((name) => [name, messageIn(get(found, name))]))),
        )()
        .finally(() => (saving.current = false));
    },
  };
}
