import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  errorReplySchema,
  errors,
  type Reply,
} from '@puzzle-swap/domain/core';

/** No reply came. Unlike after an `ApiError`, the write may or may not have happened. */
export class NetworkError extends Error {}

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  headers?: Record<string, string>;
}

/** The input can be left out when the endpoint takes none. */
export type CallArguments<E extends Endpoint> =
  object extends EndpointInput<E>
    ? [input?: EndpointInput<E>, options?: CallOptions]
    : [input: EndpointInput<E>, options?: CallOptions];

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...rest: CallArguments<E>
) => Promise<Reply<E>>;

/** The input of any endpoint, for code that passes calls along. */
export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob;
}

export function pathOf(endpoint: Pick<Endpoint, 'path'>, { params, query }: AnyInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return search.length > 0 ? `${path}?${search.join('&')}` : path;
}

function encodeBody({ body, file }: AnyInput): Pick<RequestInit, 'body' | 'headers'> {
  if (file) {
    const form = new FormData();
    form.append('file', file);
    return { body: form };
  }
  if (body === undefined) return {};
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

function rethrowAsNetworkError(cause: unknown): never {
  throw new NetworkError('The server could not be reached.', { cause });
}

/** Sends one call and returns the response unread, or throws the refusal. */
export async function send(
  serverUrl: string,
  endpoint: Endpoint,
  input: AnyInput = {},
  { idempotencyKey, signal, headers }: CallOptions = {},
): Promise<Response> {
  const encoded = encodeBody(input);
  const response = await fetch(serverUrl + pathOf(endpoint, input), {
    method: endpoint.method,
    signal,
    body: encoded.body,
    headers: {
      ...encoded.headers,
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      ...headers,
    },
  }).catch(rethrowAsNetworkError);
  if (response.ok) return response;

  // A proxy in front of a stopped server answers with a page of its own.
  const refusal = errorReplySchema.safeParse(await response.json().catch(() => null));
  throw refusal.success ? new ApiError(response.status, refusal.data) : errors.unavailable();
}

/** Makes a typed `call` out of any function that sends, such as `send` with a token added. */
export function createCall(
  sender: (endpoint: Endpoint, input?: AnyInput, options?: CallOptions) => Promise<Response>,
): Call {
  const call = async (endpoint: Endpoint, input?: AnyInput, options?: CallOptions) => {
    const response = await sender(endpoint, input, options);
    return endpoint.reply ? response.json().catch(rethrowAsNetworkError) : undefined;
  };
  return call as Call;
}

export function withToken(accessToken: string | undefined, options?: CallOptions): CallOptions {
  if (!accessToken) return { ...options };
  return { ...options, headers: { ...options?.headers, authorization: `Bearer ${accessToken}` } };
}
