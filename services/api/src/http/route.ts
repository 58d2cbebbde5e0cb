import { unescape } from 'node:querystring';
import { field, invalid, LIMITS, notFound, validated } from '@hiring/shared/api';
import type { Endpoint, ParsedInputOf } from '@hiring/shared/api';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  UseInterceptors,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { uploadStorage } from '../storage/upload-storage';
import type { Caller } from './caller';
import { notJson } from './refusal.filter';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** The one argument of a handler. */
export type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: E extends { public: true } ? undefined : Caller;
  file: E extends { upload: true } ? Upload : undefined;
  request: Request;
  /** For headers and streams. A handler that sends its own reply ends it before it returns. */
  response: Response;
};

/** What a handler returns: the reply before its schema has turned dates and decimals into JSON. */
export type Reply<E extends Endpoint> = Promise<
  E extends { reply: infer Schema extends z.ZodType } ? z.input<Schema> : void
>;

const ENDPOINT = Symbol('endpoint');

export function endpointOf(handler: object): Endpoint | undefined {
  return Reflect.getMetadata(ENDPOINT, handler) as Endpoint | undefined;
}

export const isIdParam = (name: string): boolean => name === 'id' || name.endsWith('Id');

function readParams(request: Request): Record<string, string> {
  const entries = Object.entries(request.params as Record<string, string>).map(([name, value]) => {
    const parsed = isIdParam(name) ? field.id.safeParse(value).data : value;
    if (parsed === undefined) throw notFound('record');
    return [name, parsed] as const;
  });
  return Object.fromEntries(entries);
}

function readBody({ body, headers }: Request): unknown {
  // Taken as empty, a change that was sent in another format would seem to have been saved.
  if (body === undefined && Number(headers['content-length']) > 0) throw notJson();
  return body ?? {};
}

function readUpload({ file }: Request): Upload {
  if (!file) throw invalid({ file: 'Attach a file.' });
  // React Native percent-encodes a file's name, and browsers do not.
  const decoded = unescape(file.originalname);
  const name = encodeURIComponent(decoded) === file.originalname ? decoded : file.originalname;
  return { name, bytes: file.buffer };
}

/** `?skills=&minYears=` means no filter. */
const filled = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const CallArgument = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const endpoint = endpointOf(context.getHandler()) as Endpoint;
  const request = context.switchToHttp().getRequest<Request>();
  return {
    params: readParams(request),
    query: endpoint.query && validated(endpoint.query, filled(request.query)),
    body: endpoint.body && validated(endpoint.body, readBody(request)),
    file: endpoint.upload && readUpload(request),
    caller: request.user,
    request,
    response: request.res,
  };
});

const OneFile = FileInterceptor('file', {
  storage: uploadStorage,
  defParamCharset: 'utf8',
  limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: LIMITS.noteChars * 4 },
});

type RouteDecorator<E extends Endpoint> = <Method extends (call: Call<E>) => Reply<E>>(
  target: object,
  name: string,
  descriptor: TypedPropertyDescriptor<Method>,
) => void;

/** Serves a shared endpoint with a controller method: its path, access, validation and reference entry. */
export function Route<E extends Endpoint>(endpoint: E): RouteDecorator<E> {
  return (target, name, descriptor) => {
    CallArgument()(target, name, 0);
    applyDecorators(
      RequestMapping({ method: RequestMethod[endpoint.method], path: endpoint.path }),
      HttpCode(endpoint.status ?? 200),
      SetMetadata(ENDPOINT, endpoint),
      ...(endpoint.upload ? [UseInterceptors(OneFile)] : []),
    )(target, name, descriptor);
  };
}
