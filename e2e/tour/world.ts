import { authApi } from '@puzzle-swap/domain/auth';
import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { circlesApi } from '@puzzle-swap/domain/circles';
import { importsApi } from '@puzzle-swap/domain/imports';
import { membersApi } from '@puzzle-swap/domain/members';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { loopOf, swapBetween } from '../../apps/server/src/testing/community.ts';

// Both as long as the rules allow.
const LONG_NAME = 'Marie-Wilhelmine de Montmorenc';
export const LONG_TITLE =
  'Panorama du château de Neuschwanstein en automne, édition anniversaire numérotée';

/** A French community in which every screen has something to show. `me` is in all of it. */
export async function populate(community, smtp) {
  async function join(name, joining = community.join(name, { language: 'fr' })) {
    const member = await joining;
    await community.context.settle();
    await member.call(authApi.confirmEmail, { body: { code: await smtp.codeFor(member.email) } });
    return member;
  }
  const me = await join('Anne-Charlotte de La Roche-Guy');
  const [marie, noe, ines] = [await join(LONG_NAME), await join('Noé'), await join('Inès')];

  const full = async (owner) => ({
    title: LONG_TITLE,
    pieceCount: 40_320,
    condition: 'missing_pieces',
    missingNote: 'Deux pièces de ciel, en haut à gauche.',
    description: 'Monté une seule fois, puis rangé en sachets. Le poster est inclus.',
    brand: 'Ravensburger',
    setNumber: '17828',
    smokeFree: true,
    petFree: true,
    delivery: 'both',
    photos: [await owner.upload({ colour: '#5E7F9B' }), await owner.upload({ colour: '#E9B44C' })],
  });
  const say = (member, { id }, body) => member.call(chatApi.send, { params: { id }, body });

  const [wanted, own] = [await me.addItem(await full(me)), await me.addItem(await full(me))];
  const pending = await marie.request([wanted], [await marie.addItem(await full(marie))]);
  await say(me, pending, { body: 'Bonjour ! Samedi à la médiathèque, ou en point relais ?' });
  await say(marie, pending, { body: 'Voici la boîte.', photo: await marie.upload() });
  const { swap: accepted } = await swapBetween(me, marie, 'accepted');
  const { swap: completed } = await swapBetween(marie, me, 'completed');
  const review = { swapId: completed.id, stars: 5, comment: 'Complet et très bien emballé.' };
  await marie.call(reviewsApi.create, { body: review });

  const loop = await loopOf([me, marie, noe], ['Les îles', LONG_TITLE, 'Paris la nuit']);
  const circle = await marie.call(circlesApi.start, {
    body: { itemIds: loop.map(({ id }) => id) },
  });
  await loopOf([me, ines], ['Bouquet d’été', LONG_TITLE]);
  await me.wish({ words: 'château' });

  const file = new File([`Titre;Pièces\n"${LONG_TITLE}";1000\nDunes;500`], 'mes-puzzles.csv');
  const { id } = await me.call(importsApi.upload, { file });
  await me.call(importsApi.confirm, { params: { id }, body: {} });

  const item = await marie.addItem(await full(marie));
  const moderator = await join('Margot', community.moderator());
  await moderator.call(membersApi.updateMe, { body: { language: 'fr' } });
  const suspended = await join('Gaspard');
  await moderator.decide(await me.report('user', suspended), 'suspend_user');
  await moderator.decide(await noe.report('item', await me.addItem()), 'hide_item');
  await noe.report('item', item);
  await me.call(blocksApi.block, {
    params: { userId: (await join('Jean-Barthélemy Vanderstraeten')).id },
  });

  return {
    people: {
      guest: null,
      newcomer: await community.signUp(undefined, 'fr'),
      unconfirmed: await community.join('Léa', { language: 'fr' }),
      me,
      moderator,
      suspended,
    },
    things: { item, own, marie, pending, accepted, completed, circle },
  };
}
