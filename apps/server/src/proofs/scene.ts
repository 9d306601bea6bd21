import { accountApi } from '@puzzle-swap/domain/account';
import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { circlesApi } from '@puzzle-swap/domain/circles';
import { importsApi } from '@puzzle-swap/domain/imports';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { UNSUBSCRIBE } from '../features/notifications/mail-notices.ts';
import { type Community, loopOf, swapBetween } from '../testing/community.ts';
import { asFile, jpeg } from '../testing/pictures.ts';
import { secretKeepers } from './secrets.ts';

const queryOf = (url: string) => Object.fromEntries(new URLSearchParams(url.split('?')[1]));

/** A community with one of everything. Most of it belongs to `owner`, or is shared with `partner`. */
export async function setScene(community: Community) {
  const { join, keep, leaks } = secretKeepers(community);
  const owner = await join('Olivia');
  const partner = await join('Paul');
  const third = await join('Thea');
  const stranger = await join('Sami');
  const blocked = await join('Bruno');
  const suspended = await join('Suzanne');
  const deleted = await join('Denis');
  const moderator = await join('Margot', { isModerator: true });

  // A shared past, so that lists and histories have other members in them.
  const reviews = [];
  for (const member of [partner, blocked, suspended, deleted]) {
    const { swap } = await swapBetween(owner, member, 'completed');
    reviews.push(await member.call(reviewsApi.create, { body: { swapId: swap.id, stars: 4 } }));
  }
  const { swap: pending, wanted: listed } = await swapBetween(owner, partner);
  const params = { id: pending.id };
  const body = { body: 'Between us', photo: await partner.upload() };
  const message = await partner.call(chatApi.send, { params, body });

  // Two loops through the owner: one is a circle already, and the other could become one.
  const itemIdsOfLoop = async () => (await loopOf([owner, partner, third])).map(({ id }) => id);
  const circle = await partner.call(circlesApi.start, { body: { itemIds: await itemIdsOfLoop() } });
  const loop = await itemIdsOfLoop();
  const wish = await owner.call(wishesApi.create, { body: { words: 'unspoken longing' } });
  for (const secret of ['unspoken longing', 'Secret meadow', 'Secret harbour']) keep(owner, secret);
  await community.runJobs();
  const [match] = (await owner.call(wishesApi.matches)).items;

  await owner.call(blocksApi.block, { params: { userId: blocked.id } });
  const closedCase = await moderator.decide(await owner.report('user', suspended), 'suspend_user');
  await deleted.call(accountApi.remove, { body: { confirm: 'DELETE' } });

  const preview = (sheet) => owner.call(importsApi.upload, { file: asFile(sheet, 'shelf.csv') });
  const imported = await preview('Title,Pieces\nSecret meadow,500\n');
  await owner.call(importsApi.confirm, { params: { id: imported.id } });
  const archive = (await owner.call(accountApi.archiveLink)).url;

  return {
    callers: {
      guest: undefined,
      newcomer: await community.signUp(),
      owner,
      stranger,
      blocked,
      suspended,
      deleted,
      moderator,
    },
    leaks,
    owner,
    partner,
    listed,
    pending: await owner.swap(pending),
    completed: { id: reviews[0].swapId },
    review: reviews[0],
    message,
    chatPhotoLink: queryOf(message.photo.url),
    report: await stranger.report('item', await partner.addItem()),
    decision: closedCase.decisions[0],
    circle,
    loop,
    wish,
    match,
    imported,
    preview: await preview('Title,Pieces\nSecret harbour,500\n'),
    archive: { params: { id: /archives\/(\w+)/.exec(archive)[1] }, query: queryOf(archive) },
    unsubscribe: { id: owner.id, signature: community.context.secret.sign(UNSUBSCRIBE, owner.id) },
    picture: asFile(await jpeg()),
  };
}
