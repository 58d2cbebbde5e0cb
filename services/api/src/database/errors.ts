interface DatabaseError {
  code?: string;
  message?: string;
  meta?: { code?: string; driverAdapterError?: DatabaseError };
  cause?: DatabaseError & { originalCode?: string; kind?: string };
}

/** Prisma's, PostgreSQL's and the socket's codes, wherever the layers have put them. */
function hasCode(error: unknown, pattern: RegExp): boolean {
  if (!error || typeof error !== 'object') return false;
  const { code, meta, cause } = error as DatabaseError;
  return (
    [code, meta?.code, cause?.originalCode, cause?.kind].some((each) => each && pattern.test(each)) ||
    [meta?.driverAdapterError, cause].some((inner) => hasCode(inner, pattern))
  );
}

export const isUniqueViolation = (error: unknown): boolean => hasCode(error, /^(P2002|23505)$/);

/** A NUL byte or half a surrogate pair. */
export const isUnstorableText = (error: unknown): boolean => hasCode(error, /^(22021|22P05)$/);

/** A date or number that PostgreSQL cannot hold, such as the year 0. */
export const isOutOfRange = (error: unknown): boolean => hasCode(error, /^(P2020|2200[378])$/);

/** A row that is missing, or is another company's: the composite foreign keys refuse both alike. */
export const isUnknownReference = (error: unknown): boolean => hasCode(error, /^(P2003|P2025|23503)$/);

export const isRetryable = (error: unknown): boolean => hasCode(error, /^(P2034|40001|40P01)$/);

/** With the code that Prisma gives its own late statements. */
export const transactionOver = (): Error =>
  Object.assign(new Error('The transaction is over'), { code: 'P2028' });

export function isOutage(error: unknown): boolean {
  // node-postgres gives its own connection errors no code.
  const lost =
    /Connection terminated|not queryable|timeout exceeded when trying to connect|^timeout expired$/;
  return (
    hasCode(
      error,
      /^(P100\d|P1017|P2028|P2037|08...|25006|53[13]00|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/,
    ) ||
    // At a commit and in raw SQL, Prisma keeps only its adapter's name for a socket's error.
    hasCode(error, /^(ConnectionClosed|DatabaseNotReachable|SocketTimeout)$/) ||
    lost.test((error as DatabaseError | null)?.message ?? '')
  );
}
