import { isDeepStrictEqual } from 'node:util';
import { createCall, send, withToken } from '@puzzle-swap/client';
import { authApi } from '@puzzle-swap/domain/auth';
import { itemsApi } from '@puzzle-swap/domain/items';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { photosApi } from '@puzzle-swap/domain/photos';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { asFile, jpeg } from './pictures.ts';

export const PASSWORD = 'corner pieces first';

/** The real client, which also fails on any reply that has more or less than its schema says. */
export function checkedClient(url: string, token: () => string | undefined = () => undefined) {
  const raw = (endpoint, input?, options?) =>
    send(url, endpoint, input, withToken(token(), options));
  const unchecked = createCall(raw);
  const call: typeof unchecked = async (endpoint, ...rest) => {
    const reply = await unchecked(endpoint, ...rest);
    if (endpoint.reply && !isDeepStrictEqual(endpoint.reply.parse(reply), reply)) {
      throw new Error(
        `${endpoint.path} sent fields that its schema lacks: ${JSON.stringify(reply)}`,
      );
    }
    return reply;
  };
  return { call, raw };
}

/** A signed-up member, with shortcuts for the steps that most tests take. */
export async function signUpMember(server, email: string, language = 'en') {
  const { user, accessToken, refreshToken } = await checkedClient(server.url).call(authApi.signUp, {
    body: { email, password: PASSWORD, language },
  });
  // Renewed on the server's clock, so that a test can move time without signing in again.
  const { sid } = server.context.accessTokens.read(accessToken);
  const token = () => server.context.accessTokens.issue(user.id, sid);
  const { call, raw } = checkedClient(server.url, token);

  const upload = async (picture = {}) =>
    call(photosApi.upload, { file: asFile(await jpeg(picture)) });

  return {
    id: user.id,
    name: '',
    email,
    refreshToken,
    token,
    call,
    raw,
    upload,

    async addItem(fields = {}) {
      const defaults = {
        title: 'Alpine lake',
        category: 'puzzle',
        pieceCount: 1000,
        condition: 'complete_used',
      };
      const photos = fields.photos ?? [await upload()];
      return call(itemsApi.create, {
        body: { ...defaults, status: 'swappable', photos, ...fields },
      });
    },

    request(requested: { id: string }[], offered: { id: string }[] = [], message = '') {
      const ids = (items) => items.map((item) => item.id);
      return call(swapsApi.request, {
        body: { requestedItemIds: ids(requested), offeredItemIds: ids(offered), message },
      });
    },

    /** Hearts an item, or makes a loose wish. */
    wish: (wanted) => call(wishesApi.create, { body: wanted.id ? { itemId: wanted.id } : wanted }),

    report: (targetType, { id }: { id: string }, reason = 'scam') =>
      call(moderationApi.report, { body: { targetType, targetId: id, reason } }),

    decide: ({ id }: { id: string }, action, extra = {}) =>
      call(moderationApi.decide, {
        params: { id },
        body: { action, reason: 'Against the rules', ...extra },
      }),

    swap: ({ id }: { id: string }) => call(swapsApi.get, { params: { id } }),

    /** Acts on the swap's current version, unless `extra` names another. */
    async act({ id }: { id: string }, action, extra = {}) {
      const version = extra.version ?? (await call(swapsApi.get, { params: { id } })).version;
      return call(swapsApi.act, { params: { id }, body: { action, version, ...extra } });
    },
  };
}

export type Member = Awaited<ReturnType<typeof signUpMember>>;
