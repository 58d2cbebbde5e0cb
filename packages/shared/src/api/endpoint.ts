import type { z } from 'zod';
import type { Permission } from '../access';

export const API_PREFIX = '/api/v1';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface EndpointOptions {
  summary: string;
  /** Callable without a session. */
  public?: true;
  /** Checked against the caller's role before the handler runs. */
  needs?: Permission;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart: `body` holds its text parts, beside one part named `file`. */
  upload?: true;
  /** Replies pass through this schema, so a field that it does not list never leaves the server. */
  reply?: z.ZodType;
  status?: 201 | 202;
}

export interface Endpoint extends EndpointOptions {
  method: Method;
  path: string;
}

/** Declares one HTTP call, for the server's routing and validation, the reference and every client. */
export function endpoint<M extends Method, Path extends `/${string}`, Options extends EndpointOptions>(
  method: M,
  path: Path,
  options: Options,
): Options & { method: M; path: Path } {
  return { ...options, method, path };
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a client passes to a call. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: infer Query extends z.ZodType } ? { query?: Partial<z.output<Query>> } : unknown) &
  (E extends { body: infer Body extends z.ZodType } ? { body: z.input<Body> } : unknown) &
  (E extends { upload: true } ? { file: UploadedFile } : unknown);

/** What a handler gets, once it is validated. */
export interface ParsedInputOf<E extends Endpoint> {
  params: ParamsOf<E>;
  query: E extends { query: infer Query extends z.ZodType } ? z.output<Query> : undefined;
  body: E extends { body: infer Body extends z.ZodType } ? z.output<Body> : undefined;
}

/** What a client gets back. */
export type ReplyOf<E extends Endpoint> = E extends { reply: infer Reply extends z.ZodType }
  ? z.output<Reply>
  : undefined;

/** A browser's or Node's `File`, or the reference that React Native's FormData reads from disk. */
export type UploadedFile = Blob | { uri: string; name: string; type: string };

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: UploadedFile;
}

export type CallArguments<E extends Endpoint> =
  object extends InputOf<E> ? [input?: InputOf<E>] : [input: InputOf<E>];

/** The one way to the server. It rejects with a `Refusal`. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, ...input: CallArguments<E>): Promise<ReplyOf<E>>;
}

export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
