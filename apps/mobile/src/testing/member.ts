import { createCall, send, withToken } from '@puzzle-swap/client';
import { authApi } from '@puzzle-swap/domain/auth';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { photosApi } from '@puzzle-swap/domain/photos';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { savePicture } from './picture';

export const PASSWORD = 'corner pieces first';

const clientOf = (token?) =>
  createCall((endpoint, input) => send(outside.serverUrl, endpoint, input, withToken(token)));

let joined = 0;

/** A member in Lyon who acts through the API, as if from another device. */
export async function join(name = `Member ${joined + 1}`) {
  const email = `member${++joined}@example.org`;
  const session = await clientOf()(authApi.signUp, { body: { email, password: PASSWORD } });
  const call = clientOf(session.accessToken);
  await call(membersApi.updateMe, { body: { displayName: name, area: { geohash5: 'u05kq' } } });
  return {
    id: session.user.id,
    email,
    call,

    async addItem(title) {
      const photos = [await call(photosApi.upload, { file: savePicture() })];
      const kind = { category: 'puzzle', pieceCount: 1000, condition: 'like_new' };
      return call(itemsApi.create, { body: { ...kind, title, photos, status: 'swappable' } });
    },

    async act({ id }, action) {
      const { version } = await call(swapsApi.get, { params: { id } });
      return call(swapsApi.act, { params: { id }, body: { action, version } });
    },
  };
}
