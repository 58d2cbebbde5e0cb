// What the device's cache may hold.
import type { Endpoint } from '@hiring/shared/api';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';

/** A list that was scrolled far would outgrow the size cap, and be read again page by page at the next start. */
const STORED_PAGES = 2;

/** Offers, the threads of their approvals, and links that open without a session are never stored. */
export function isStorable({ method, path }: Endpoint): boolean {
  return method === 'GET' && !/\/offers|\/offer-basis|\/url$|^\/(approvals|auth|public)\//.test(path);
}

/** A line of Home, the inbox or the approvals that leads to an offer. */
const isOfferLine = (row: { path?: unknown } | null): boolean => String(row?.path).startsWith('/offers/');

export function storedForm(query: PersistedQuery): string {
  return JSON.stringify(query, (name, value: unknown) => {
    if (!Array.isArray(value)) return value;
    return name === 'pages' || name === 'pageParams'
      ? value.slice(0, STORED_PAGES)
      : value.filter((row) => !isOfferLine(row));
  });
}
