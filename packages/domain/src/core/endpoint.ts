import type { z } from 'zod';

/** One operation of the HTTP API. The server, the typed client and OpenAPI all read this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is a multipart form with one part, `file`. */
  upload?: true;
  /** It may take minutes, so a client should not give up on it as soon as on others. */
  slow?: true;
  /** Absent when the reply is 204, or is not JSON. */
  reply?: z.ZodType;
  status?: 201;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
} & (E extends { upload: true } ? { file: Blob } : unknown);

/** What a handler receives, once validated. */
export type ParsedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Reply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : undefined;
