import type { Message } from '@puzzle-swap/domain/chat';
import type { Me } from '@puzzle-swap/domain/members';

export function isFromBlocked({ kind, senderId }: Message, me: Me): boolean {
  return kind !== 'system' && me.blocked.includes(senderId ?? '');
}
