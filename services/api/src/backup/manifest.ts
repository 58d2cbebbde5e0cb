import { z } from 'zod';

/** A backup is a gzipped tar of this manifest, `tables/N` in PostgreSQL's COPY text format, and `files/KEY`. */
export const MANIFEST_FILE = 'manifest.json';

export const manifestSchema = z.object({
  format: z.literal(1),
  secretKey: z.string(),
  /** The migrations that the tables had been through. */
  migrations: z.array(z.string()),
  tables: z.array(z.string()),
  files: z.array(z.string().regex(/^[\w-]+\/[\w-]+$/)),
  /** Files that records point to, and that the store did not have. */
  lost: z.array(z.string()).optional(),
  jobs: z.array(
    z.object({
      name: z.string(),
      payload: z.unknown(),
      runAt: z.string(),
      maxAttempts: z.int(),
      key: z.string().nullable(),
    }),
  ),
});

export type Manifest = z.output<typeof manifestSchema>;
