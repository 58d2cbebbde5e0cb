import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { API_PREFIX, pathOf, Refusal, refusalSchema, UNREACHABLE } from '../api';
import type { AnyInput, Api, Endpoint } from '../api';

// In a browser Zod would try `eval`, which the server's content security policy refuses and reports.
if ('document' in globalThis) z.config({ jitless: true });

export interface Connection {
  /** The server's address without a path; empty for the page's own server. */
  origin: string;
  token?: string | null;
}

const TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 180_000;

function multipart({ body, file }: AnyInput): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries((body ?? {}) as Record<string, string | undefined>)) {
    if (value !== undefined) form.append(name, value);
  }
  form.append('file', file as Blob);
  return form;
}

function requestFor({ origin, token }: Connection, endpoint: Endpoint, input: AnyInput): AxiosRequestConfig {
  const query = Object.entries(input.query ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return {
    method: endpoint.method,
    url: origin + API_PREFIX + pathOf(endpoint, input.params),
    params: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
    data: endpoint.upload ? multipart(input) : input.body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      // Without this, axios labels React Native's FormData as URL-encoded.
      ...(endpoint.upload && { 'Content-Type': 'multipart/form-data' }),
    },
    timeout: endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    validateStatus: null,
    proxy: false,
  };
}

export function unreachable(): Refusal {
  return new Refusal(
    UNREACHABLE,
    'unreachable',
    'The server cannot be reached. Check your connection and try again.',
  );
}

/** An answer in another shape came from a proxy or a captive portal, not from the server. */
export function refusalFrom(status: number, body: unknown): Refusal {
  const parsed = refusalSchema.safeParse(body);
  if (!parsed.success) return unreachable();
  const { code, message, ...details } = parsed.data;
  return new Refusal(status, code, message, details);
}

export function httpApi(connection: Connection): Api {
  return {
    async call(endpoint: Endpoint, input: AnyInput = {}) {
      const reply = await axios.request<unknown>(requestFor(connection, endpoint, input)).catch(() => {
        throw unreachable();
      });
      if (reply.status >= 300) throw refusalFrom(reply.status, reply.data);
      if (!endpoint.reply) return undefined;
      if (typeof reply.data !== 'object') throw unreachable();
      return reply.data;
    },
  } as Api;
}
