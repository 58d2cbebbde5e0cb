import { z } from 'zod';

/** A server's address as people type it, reduced to its origin. Release builds accept https alone. */
export function serverAddressSchema(allowHttp: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .transform((typed) => (/^[a-z]+:\/\//i.test(typed) ? typed : `https://${typed}`))
    .transform((address) => /^https?:\/\/[^\s/?#@]+(?=$|[/?#])/.exec(address.toLowerCase())?.[0] ?? '')
    .refine(Boolean, { error: 'Enter an address such as hiring.example.com.', abort: true })
    .refine((origin) => allowHttp || origin.startsWith('https:'), 'The address must start with https.');
}
