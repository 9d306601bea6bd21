import { type MemberFrame, memberStream } from '@puzzle-swap/domain/notifications';
import { stream } from '../../http/stream.ts';
import type { Feature } from '../../kernel/feature.ts';
import { memberChannel } from './notifier.ts';

export const notifications: Feature = {
  routes: [
    stream<typeof memberStream, MemberFrame>(memberStream, (_, { member, subscribe, send }) => {
      subscribe(memberChannel, member.id, send);
      send({ type: 'ready' });
    }),
  ],
};
