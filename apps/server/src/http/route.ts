import {
  type ApiError,
  type Endpoint,
  errorReplySchema,
  errors,
  invalidInput,
  type ParsedInput,
  type Reply,
} from '@puzzle-swap/domain/core';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../kernel/context.ts';
import type { Access, Route } from '../kernel/feature.ts';
import { authenticate, bearerToken, type Caller } from './authenticate.ts';
import {
  type RateLimit,
  READ_LIMIT,
  rateLimitOptions,
  sharedLimitHooks,
  WRITE_LIMIT,
} from './rate-limit.ts';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** A validated call, as a handler sees it. */
export type Call<E extends Endpoint, A extends Access> = ParsedInput<E> & {
  request: FastifyRequest;
  response: FastifyReply;
} & (A extends 'guest' ? unknown : { member: Caller }) &
  (E extends { upload: true } ? { file: UploadedFile } : unknown);

export interface RouteRules<A extends Access> {
  access: A;
  rateLimit?: RateLimit;
  fileLimit?: { bytes: number; refusal: (field: string) => ApiError };
}

/** An endpoint without a JSON reply returns nothing, a file's content, a stream or a redirect. */
type Result<E extends Endpoint> = E extends { reply: z.ZodType } ? Reply<E> : unknown;

function schemaOf(endpoint: Endpoint, access: Access): FastifySchema {
  const { summary, params, query, body, reply, status = 200 } = endpoint;
  return {
    summary,
    security: access === 'guest' ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(endpoint.upload && { consumes: ['multipart/form-data'] }),
    response: {
      ...(reply ? { [status]: reply } : { '2xx': z.undefined() }),
      default: errorReplySchema,
    },
  };
}

async function readFile(
  request: FastifyRequest,
  { fileLimit }: RouteRules<Access>,
): Promise<UploadedFile> {
  const limits = { fileSize: fileLimit?.bytes, files: 1, fields: 10 };
  const part = await request.file({ limits }).catch(() => undefined);
  const content = await part?.toBuffer().catch(() => undefined);
  // Past the limit the file is cut short, and reading it does not always throw.
  if (part?.file.truncated) throw fileLimit?.refusal('file') ?? errors.too_large();
  if (!part || !content) throw invalidInput({ file: { code: 'required' } });
  return { name: part.filename, content };
}

/** A route that reads, or manages its own transaction. Members' writes use `command`. */
export function route<E extends Endpoint, A extends Access>(
  endpoint: E,
  rules: RouteRules<A> & {
    handle(context: Context, call: Call<E, A>): Result<E> | Promise<Result<E>>;
  },
): Route {
  const { method, path } = endpoint;
  const { access, rateLimit = method === 'GET' ? READ_LIMIT : WRITE_LIMIT } = rules;
  const register: Route['register'] = (app, context) =>
    app.route({
      method,
      url: path,
      schema: schemaOf(endpoint, access),
      config: { rateLimit: rateLimitOptions(context, access, rateLimit) },
      // Before the body is read, so that a stranger's upload costs nothing.
      async preParsing(request) {
        if (access === 'guest') return;
        request.setDecorator('member', await authenticate(context, bearerToken(request), access));
      },
      preValidation: sharedLimitHooks(context, access, rateLimit),
      async handler(request, response) {
        const { params, query, body } = request;
        const file = endpoint.upload && (await readFile(request, rules));
        const call = {
          params,
          query,
          body,
          file,
          request,
          response,
          member: request.getDecorator('member'),
        };
        const result = await rules.handle(context, call as unknown as Call<E, A>);
        // A reply is thenable, so returning `response.redirect(…)` waits here until it is sent.
        if (response.sent) return response;
        return response.code(result === undefined ? 204 : (endpoint.status ?? 200)).send(result);
      },
    });
  return { method, path, access, schemas: endpoint, register };
}
