import { membersApi } from '@puzzle-swap/domain/members';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { getUser, getVisibleUser } from './queries.ts';
import { updateProfile } from './update-profile.ts';
import { meView, profileView } from './views.ts';

export const members: Feature = {
  routes: [
    route(membersApi.me, {
      access: 'account',
      handle: (context, { member }) => meView(context, member),
    }),

    command(membersApi.updateMe, {
      access: 'newcomer',
      run: (write, { member, body }) => updateProfile(write, member, body),
      reply: async (context, { member }) => meView(context, await getUser(context.db, member.id)),
    }),

    route(membersApi.profile, {
      access: 'member',
      handle: async ({ db }, { member, params }) =>
        profileView(await getVisibleUser(db, member.id, params.id), member),
    }),
  ],
};
