/** The most PostgreSQL connections that one serving process opens, by pool. */
export const CONNECTIONS = { calls: 16, jobs: 4 } as const;
