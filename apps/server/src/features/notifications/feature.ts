import { errors } from '@puzzle-swap/domain/core';
import {
  type MemberFrame,
  memberStream,
  notificationsApi,
  TOPIC_CODES,
} from '@puzzle-swap/domain/notifications';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import { stream } from '../../http/stream.ts';
import type { Feature } from '../../kernel/feature.ts';
import { getUser } from '../members/queries.ts';
import { memberChannel } from './live.ts';
import { mailUnreadNews, UNSUBSCRIBE } from './mail-notices.ts';
import { settingsOf, updateSettings } from './settings.ts';
import { forgetOldNotifications, markNotificationsRead } from './unread.ts';

export const notifications: Feature = {
  routes: [
    stream<typeof memberStream, MemberFrame>(memberStream, (_, { member, subscribe, send }) => {
      subscribe(memberChannel, member.id, send);
      send({ type: 'ready' });
    }),

    route(notificationsApi.settings, {
      access: 'member',
      handle: ({ db }, { member }) => settingsOf(db, member.id),
    }),

    command(notificationsApi.updateSettings, {
      access: 'member',
      run: (write, { member, body }) => updateSettings(write, member.id, body),
      reply: ({ db }, { member }) => settingsOf(db, member.id),
    }),

    command(notificationsApi.markRead, {
      access: 'member',
      run: (write, { member, body }) =>
        markNotificationsRead(write, member.id, { code: TOPIC_CODES[body.topic] }),
    }),

    route(notificationsApi.unsubscribe, {
      access: 'guest',
      async handle(context, { params: { id, signature } }) {
        if (!context.secret.verify(UNSUBSCRIBE, id, signature)) throw errors.not_found();
        await context.write(async (write) => {
          if ((await getUser(write.db, id)).status !== 'deleting')
            await updateSettings(write, id, { mail: false });
        });
      },
    }),

    // A GET changes nothing: mail scanners follow links.
    route(notificationsApi.unsubscribePage, {
      access: 'guest',
      handle: (_, { params, response }) =>
        response.redirect(`/app/unsubscribe?${new URLSearchParams(params)}`),
    }),
  ],
  jobs: { mailUnreadNews, forgetOldNotifications },
};
