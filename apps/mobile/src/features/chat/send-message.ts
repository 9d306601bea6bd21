import { chatApi, type Message, messageInputSchema } from '@puzzle-swap/domain/chat';
import { type FieldError, validate } from '@puzzle-swap/domain/core';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { useMemo } from 'react';
import { uploaded } from '@/features/photos/uploads';
import { useMe } from '@/platform/account';
import { call } from '@/platform/api';
import { type Queued, useQueued, type WriteKind } from '@/platform/outbox';
import type { PhotoCopy } from '@/platform/photo-copies';
import { heldMessages, receive } from './thread';

export interface MessageDraft {
  body: string;
  photo?: PhotoCopy;
}

export interface MessageWrite extends MessageDraft {
  swapId: string;
}

/** The body as the server will store it, or what is wrong with it. */
export function checkBody({ body, photo }: MessageDraft): { body: string; error?: FieldError } {
  if (photo && body.trim() === '') return { body: '' };
  const { value, fields } = validate(messageInputSchema, { body });
  return { body: value?.body ?? body, error: fields?.body };
}

/** How far its thread went when a message first left. */
const leftAfter = new Map<string, number>();

export const sendMessage: WriteKind<MessageWrite, Message> = {
  name: 'message',
  laneOf: ({ swapId }) => swapId,
  async send(client, { id, input }, once) {
    const { swapId, body } = input;
    const photo = input.photo ? await uploaded(client, input.photo) : undefined;
    if (!leftAfter.has(id)) leftAfter.set(id, heldMessages(client, swapId).at(-1)?.seq ?? 0);
    return call(chatApi.send, { params: { id: swapId }, body: { body, photo } }, once());
  },
  show(client, message, { id }) {
    leftAfter.delete(id);
    receive(client, message.swapId, [message]);
  },
  views: [swapsApi.list],
};

/** A thread's unsent messages, without one that the socket has brought back ahead of its reply. */
export function useUnsentMessages(swapId: string, held: Message[] | undefined) {
  const [queued, memberId] = [useQueued(sendMessage), useMe().id];
  return useMemo(() => {
    function hasArrived({ id, input, refusal }: Queued<MessageWrite>): boolean {
      const after = leftAfter.get(id);
      if (refusal || after === undefined) return false;
      const isIt = ({ seq, senderId, body, photo }: Message) =>
        seq > after && senderId === memberId && body === input.body && !photo === !input.photo;
      return held?.some(isIt) ?? false;
    }
    return queued.filter((write) => write.input.swapId === swapId && !hasArrived(write));
  }, [queued, held, swapId, memberId]);
}
