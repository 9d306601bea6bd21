import { type Call, createCall, send, withToken } from '@puzzle-swap/client';
import { authApi } from '@puzzle-swap/domain/auth';
import { chatApi } from '@puzzle-swap/domain/chat';
import { circlesApi } from '@puzzle-swap/domain/circles';
import { type Category, type Condition, itemsApi } from '@puzzle-swap/domain/items';
import { type Language, membersApi } from '@puzzle-swap/domain/members';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { photosApi } from '@puzzle-swap/domain/photos';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { type SwapAction, swapsApi } from '@puzzle-swap/domain/swaps';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { PICTURES, type Scene } from './pictures.ts';

export const PASSWORD = 'corner pieces first';

export const CAST = {
  camille: {
    email: 'camille@example.org',
    displayName: 'Camille',
    language: 'en',
    geohash5: 'u05kq',
  },
  noe: { email: 'noe@example.org', displayName: 'Noé', language: 'fr', geohash5: 'u05kj' },
  ines: { email: 'ines@example.org', displayName: 'Inès', language: 'fr', geohash5: 'u056y' },
  oliver: { email: 'oliver@example.org', displayName: 'Oliver', language: 'en', geohash5: 'gcpvj' },
} satisfies Record<
  string,
  { email: string; displayName: string; language: Language; geohash5: string }
>;

const BOXES: Record<
  Scene,
  [title: string, Category, pieces: number | null, Condition, description: string]
> = {
  lake: ['Alpine lake', 'puzzle', 1000, 'complete_used', 'Built once, bagged, poster included.'],
  bakery: ['Corner bakery', 'brick_set', 642, 'like_new', 'With its instructions and spare parts.'],
  traders: ['Island traders', 'board_game', null, 'new_sealed', 'A gift that we already had.'],
  paris: [
    'Paris by night',
    'puzzle',
    1500,
    'like_new',
    'Beaucoup de bleu nuit : pour les patients.',
  ],
  bouquet: [
    'Summer bouquet',
    'puzzle',
    500,
    'complete_used',
    'Large pieces, good for a rainy day.',
  ],
  lighthouse: ['Lighthouse at dusk', 'puzzle', 2000, 'missing_pieces', 'Needs a big table.'],
  tower: ['Clock tower', 'brick_set', 1180, 'complete_used', 'Sorted by colour.'],
  dice: ['Lucky sevens', 'board_game', null, 'like_new', 'Twenty minutes, two to six players.'],
};

async function join(
  url: string,
  { email, displayName, language, geohash5 }: (typeof CAST)[keyof typeof CAST],
): Promise<Call> {
  const client = (token?: string) =>
    createCall((endpoint, input) => send(url, endpoint, input, withToken(token)));
  const { accessToken } = await client()(authApi.signUp, {
    body: { email, password: PASSWORD, language },
  });
  const call = client(accessToken);
  await call(membersApi.updateMe, { body: { displayName, area: { geohash5 } } });
  return call;
}

async function add(
  owner: Call,
  scene: Scene,
  status: 'swappable' | 'kept' = 'swappable',
): Promise<string> {
  const [title, category, pieceCount, condition, description] = BOXES[scene];
  const photos = [await owner(photosApi.upload, { file: PICTURES[scene] })];
  const missingNote = condition === 'missing_pieces' ? 'One piece of sky, top left.' : null;
  const body = { title, category, pieceCount, condition, missingNote, description, photos, status };
  return (await owner(itemsApi.create, { body })).id;
}

async function request(
  requester: Call,
  wanted: string,
  offeredItemIds: string[],
  message: string,
): Promise<string> {
  return (
    await requester(swapsApi.request, {
      body: { requestedItemIds: [wanted], offeredItemIds, message },
    })
  ).id;
}

async function act(member: Call, id: string, action: SwapAction): Promise<void> {
  const { version } = await member(swapsApi.get, { params: { id } });
  await member(swapsApi.act, { params: { id }, body: { action, version } });
}

async function wish(member: Call, ...itemIds: string[]): Promise<void> {
  for (const itemId of itemIds) await member(wishesApi.create, { body: { itemId } });
}

/** Plays out a small invented community through the API, as its members would have. */
export async function playStory(url: string, afterJoining: () => Promise<unknown>): Promise<void> {
  const camille = await join(url, CAST.camille);
  const noe = await join(url, CAST.noe);
  const ines = await join(url, CAST.ines);
  const oliver = await join(url, CAST.oliver);
  await afterJoining();

  const done = await request(
    ines,
    await add(camille, 'dice'),
    [await add(ines, 'tower')],
    'Ma tour contre vos dés ?',
  );
  await act(camille, done, 'accept');
  await act(camille, done, 'hand_over');
  await act(ines, done, 'receive');
  await ines(reviewsApi.create, {
    body: { swapId: done, stars: 5, comment: 'Ponctuelle, et un jeu impeccable.' },
  });
  await camille(reviewsApi.create, {
    body: { swapId: done, stars: 4, comment: 'Every brick was there. Thank you!' },
  });

  const offered = [await add(camille, 'paris'), await add(camille, 'bouquet')];
  const underway = await request(
    camille,
    await add(noe, 'lighthouse'),
    offered,
    'Would these two do for your lighthouse?',
  );
  await act(noe, underway, 'accept');
  await noe(chatApi.send, {
    params: { id: underway },
    body: { body: 'With pleasure. Saturday at the library, or a relay point?' },
  });

  await add(camille, 'lake', 'kept');
  await request(
    oliver,
    await add(camille, 'traders'),
    [await add(oliver, 'dice')],
    'Happy to post from London.',
  );
  await noe(moderationApi.report, {
    body: {
      targetType: 'item',
      targetId: await add(oliver, 'lighthouse'),
      reason: 'other',
      note: 'C’est ma photo !',
    },
  });
  await add(noe, 'bouquet');
  await add(ines, 'traders');

  // Camille has a direct match with Noé and a circle to start. Another circle waits for her answer.
  const [bakery, paris, lake] = [
    await add(noe, 'bakery'),
    await add(ines, 'paris'),
    await add(ines, 'lake'),
  ];
  const [tower, bouquet] = [await add(camille, 'tower'), await add(camille, 'bouquet')];
  const dice = await add(noe, 'dice');
  await wish(camille, bakery, lake);
  await wish(noe, bouquet, tower);
  await wish(ines, dice);
  await camille(wishesApi.create, {
    body: { words: 'night', category: ['puzzle'], scope: 'near' },
  });
  await noe(circlesApi.start, { body: { itemIds: [dice, paris, tower] } });
}
