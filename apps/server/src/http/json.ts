import type { FastifyReply } from 'fastify';

/** A reply that is written out already. */
export interface Json<Reply> {
  text: string;
  /** Never set: it carries the type. */
  reply?: Reply;
}

/** For a handler to return. Fastify sends text as it is, once told that it is JSON. */
export function asReply<Reply>(response: FastifyReply, { text }: Json<Reply>): Reply {
  response.header('content-type', 'application/json; charset=utf-8');
  return text as Reply;
}
