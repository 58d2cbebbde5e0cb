import { z } from 'zod';

export const refusalSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** The one error shape: thrown by rules and services, sent as `{code, message, …details}`, rethrown by clients. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'Refusal';
  }

  /** Messages by field name, with dots for nested fields. */
  get fields(): Record<string, string> {
    return (this.details.fields ?? {}) as Record<string, string>;
  }

  toJSON(): z.output<typeof refusalSchema> {
    return { ...this.details, code: this.code, message: this.message };
  }
}

/** The status of a call that got no answer. */
export const UNREACHABLE = 0;

export function invalid(fields: Record<string, string>): Refusal {
  const problems = Object.entries(fields).map(([name, message]) => (name ? `${name}: ${message}` : message));
  return new Refusal(400, 'invalid', problems.slice(0, 5).join(' '), { fields });
}

export function forbidden(message = 'Your role does not allow this.'): Refusal {
  return new Refusal(403, 'not_allowed', message);
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} was not found.`);
}

export function conflict(code: string, message: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(409, code, message, details);
}

export function gone(code: string, message: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(410, code, message, details);
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw notFound(what);
  return record;
}

export function isRefusal(error: unknown, code?: string): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}
