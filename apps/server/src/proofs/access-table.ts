import { PASSWORD } from '../testing/member.ts';
import { asFile } from '../testing/pictures.ts';

// A rule names the refusal that each kind of caller gets. Those it leaves out must succeed.
const ANYONE = {};
const ACCOUNTS = { guest: 'unauthenticated', deleted: 'unauthenticated' };
const NEWCOMERS = { ...ACCOUNTS, suspended: 'suspended' };
const MEMBERS = { ...NEWCOMERS, newcomer: 'profile_incomplete' };
const others = (code) => ({ ...MEMBERS, stranger: code, blocked: code, moderator: code });
const OWNER = others('not_found');
const UNBLOCKED = { ...MEMBERS, blocked: 'not_found' };
const MODERATORS = { ...MEMBERS, owner: 'forbidden', stranger: 'forbidden', blocked: 'forbidden' };
/** For input that gets no further than the guard: the rest of the callers get `code`. */
const orElse = (rule, code) => ({ ...rule, otherwise: code });
const NOBODY = orElse(ANYONE, 'not_found');

const at = ({ id }, body?) => ({ params: { id }, body });
const post = (body) => ({ body });
const photo = ({ publicId }, query = {}) => ({ params: { publicId, size: 'full' }, query });
const game = (photos) =>
  post({
    title: 'Go stones',
    category: 'board_game',
    condition: 'like_new',
    status: 'kept',
    photos,
  });
const report = (targetType, { id }) => post({ targetType, targetId: id, reason: 'scam' });
const reason = 'Against the rules';

/**
 * Each route, who may call it, and its input from the scene `s` and the caller `me`. `holder` is
 * whom a password or a link in the input stands for. A route needs a line here to pass the build.
 */
// biome-ignore format: one line a rule
export const ACCESS_TABLE = [
  ['GET /health', ANYONE],
  ['GET /community', ANYONE],
  ['GET /cities', ANYONE, () => ({ query: { q: 'lyon' } })],

  ['POST /auth/sign-up', ANYONE, () => post({ email: 'new@example.org', password: PASSWORD })],
  ['POST /auth/sign-in', ANYONE, (s) => ({ body: { email: s.owner.email, password: PASSWORD }, holder: s.owner })],
  ['POST /auth/sign-in', orElse(ANYONE, 'wrong_credentials'), (s) => post({ email: s.callers.deleted.email, password: PASSWORD })],
  ['POST /auth/refresh', ANYONE, (s) => ({ body: { refreshToken: s.owner.refreshToken }, holder: s.owner })],
  ['POST /auth/refresh', orElse(ANYONE, 'unauthenticated'), (s) => post({ refreshToken: s.callers.deleted.refreshToken })],
  ['POST /auth/sign-out', ANYONE, () => post({})],
  ['POST /auth/code', orElse(ANYONE, 'no_mail'), (s) => post({ email: s.owner.email })],
  ['POST /auth/reset', orElse(ANYONE, 'wrong_code'), (s) => post({ email: s.owner.email, code: '12345678', password: PASSWORD })],
  ['POST /auth/password', NEWCOMERS, () => post({ currentPassword: PASSWORD, password: 'edges come next' })],
  ['POST /auth/email', NEWCOMERS, () => post({ email: 'moved@example.org', password: PASSWORD })],
  ['POST /auth/email/code', orElse(NEWCOMERS, 'no_mail')],
  ['POST /auth/email/confirm', orElse(NEWCOMERS, 'wrong_code'), () => post({ code: '12345678' })],

  ['GET /me', ACCOUNTS],
  ['PATCH /me', NEWCOMERS, () => post({ language: 'fr' })],
  ['PATCH /me', { ...others('unknown_photo'), newcomer: 'unknown_photo' }, (s) => post({ avatar: s.listed.photos[0] })],
  ['DELETE /me', ACCOUNTS, () => post({ confirm: 'DELETE' })],
  ['GET /me/sanctions', ACCOUNTS],
  ['POST /me/archive', ACCOUNTS],
  ['GET /archives/:id', ANYONE, (s) => ({ ...s.archive, holder: s.owner })],
  ['GET /archives/:id', NOBODY, (s) => ({ ...s.archive, params: { id: s.partner.id } })],
  ['GET /users/:id', UNBLOCKED, (s) => at(s.owner)],
  ['GET /users/:id/items', UNBLOCKED, (s) => at(s.owner)],
  ['GET /users/:id/reviews', UNBLOCKED, (s) => at(s.owner)],
  ['GET /users/:id/swaps', UNBLOCKED, (s) => at(s.owner)],
  ['GET /blocks', MEMBERS],
  ['PUT /blocks/:userId', MEMBERS, (s) => ({ params: { userId: s.partner.id } })],
  ['DELETE /blocks/:userId', MEMBERS, (s) => ({ params: { userId: s.partner.id } })],

  ['WS /me/stream', MEMBERS],
  ['GET /me/badges', MEMBERS],
  ['GET /me/notification-settings', MEMBERS],
  ['PATCH /me/notification-settings', MEMBERS, () => post({ mail: false })],
  ['POST /me/notifications/read', MEMBERS, () => post({ topic: 'wishes' })],
  ['GET /unsubscribe/:id/:signature', ANYONE, (s) => ({ params: s.unsubscribe })],
  ['POST /unsubscribe/:id/:signature', ANYONE, (s) => ({ params: s.unsubscribe })],
  ['POST /unsubscribe/:id/:signature', NOBODY, (s) => ({ params: { ...s.unsubscribe, id: s.partner.id } })],

  ['POST /uploads', NEWCOMERS, (s) => ({ file: s.picture })],
  ['GET /photos/:publicId/:size', ANYONE, (s) => photo(s.listed.photos[0])],
  ['GET /photos/:publicId/:size', ANYONE, (s) => photo(s.message.photo, s.chatPhotoLink)],
  ['GET /photos/:publicId/:size', NOBODY, (s) => photo(s.message.photo)],
  ['GET /photos/:publicId/:size', NOBODY, (s) => photo(s.callers.deleted.kept.photos[0], s.chatPhotoLink)],

  ['GET /items', MEMBERS],
  ['GET /items', MEMBERS, () => ({ query: { q: 'secret', scope: 'near' } })],
  ['GET /products', MEMBERS, () => ({ query: { code: '10497' } })],
  ['GET /items/:id', UNBLOCKED, (s) => at(s.listed)],
  ['GET /items/:id', OWNER, (s) => at(s.owner.kept)],
  ['POST /items', MEMBERS, (s, me) => game((me?.kept ?? s.listed).photos)],
  ['POST /items', others('unknown_photo'), (s) => game(s.listed.photos)],
  ['PATCH /items/:id', OWNER, (s) => at(s.listed, { title: 'Renamed' })],
  ['DELETE /items/:id', OWNER, (s) => at(s.listed)],
  ['POST /me/items/bulk', MEMBERS, (s) => post({ ids: [s.partner.kept.id], action: 'swappable' })],
  ['GET /me/items', MEMBERS],
  ['GET /me/items/counts', MEMBERS],
  ['GET /me/items/drafts', MEMBERS],
  ['GET /me/items.csv', MEMBERS],

  ['POST /imports', MEMBERS, () => ({ file: asFile('Title,Pieces\nOld mill,500\n', 'shelf.csv') })],
  ['GET /imports', MEMBERS],
  ['GET /imports/:id', OWNER, (s) => at(s.preview)],
  ['PATCH /imports/:id', OWNER, (s) => at(s.preview, { category: 'brick_set' })],
  ['POST /imports/:id/confirm', OWNER, (s) => at(s.preview)],
  ['POST /imports/:id/undo', OWNER, (s) => at(s.imported)],

  ['POST /swaps', { ...MEMBERS, blocked: 'item_unavailable', owner: 'own_item' }, (s) => post({ requestedItemIds: [s.listed.id] })],
  ['POST /swaps', orElse(MEMBERS, 'item_unavailable'), (s) => post({ requestedItemIds: [s.partner.kept.id] })],
  ['GET /swaps', MEMBERS],
  ['GET /swaps', MEMBERS, () => ({ query: { list: 'past' } })],
  ['GET /me/swap-items', MEMBERS],
  ['GET /swaps/:id', OWNER, (s) => at(s.pending)],
  ['POST /swaps/:id/action', OWNER, (s) => at(s.pending, { action: 'accept', version: s.pending.version })],
  ['POST /swaps/:id/action', { ...OWNER, owner: 'item_unavailable' }, (s) => at(s.pending, { action: 'propose', version: s.pending.version, offeredItemIds: [s.partner.kept.id] })],
  ['GET /swaps/:id/messages', OWNER, (s) => at(s.pending)],
  ['POST /swaps/:id/messages', OWNER, (s) => at(s.pending, { body: 'Hello' })],
  ['POST /swaps/:id/read', OWNER, (s) => at(s.pending, { seq: 2 })],
  ['WS /swaps/:id/stream', OWNER, (s) => at(s.pending, { after: 0 })],
  ['GET /swaps/:id/received', OWNER, (s) => at(s.completed)],
  ['POST /swaps/:id/add-to-box', OWNER, (s) => at(s.completed)],
  ['POST /reviews', OWNER, (s) => post({ swapId: s.completed.id, stars: 5 })],

  ['GET /wishes', MEMBERS],
  ['POST /wishes', MEMBERS, () => post({ words: 'secret' })],
  ['POST /wishes', orElse(MEMBERS, 'not_found'), (s) => post({ itemId: s.partner.kept.id })],
  ['DELETE /wishes/:id', MEMBERS, (s) => at(s.wish)],
  ['GET /items/:id/wanted-in-return', UNBLOCKED, (s) => at(s.listed)],
  ['GET /matches', MEMBERS],
  ['DELETE /matches/:id', MEMBERS, (s) => at(s.match)],
  ['POST /circles', others('match_gone'), (s) => post({ itemIds: s.loop })],
  ['GET /circles', MEMBERS],
  ['GET /circles/:id', OWNER, (s) => at(s.circle)],
  ['POST /circles/:id/action', OWNER, (s) => at(s.circle, { action: 'agree', version: s.circle.version })],

  ['POST /reports', MEMBERS, (s) => report('user', s.partner)],
  ['POST /reports', OWNER, (s) => report('message', s.message)],
  ['POST /reports', OWNER, (s) => report('swap', s.pending)],
  ['POST /reports', orElse(MEMBERS, 'not_found'), (s) => report('item', s.partner.kept)],
  ['GET /moderation/count', MODERATORS],
  ['GET /moderation/reports', MODERATORS],
  ['GET /moderation/reports', MODERATORS, () => ({ query: { list: 'closed' } })],
  ['POST /moderation/reports/:id/action', MODERATORS, (s) => at(s.report, { action: 'hide_item', reason })],
  ['POST /moderation/decisions/:id/undo', MODERATORS, (s) => at(s.decision, { reason })],
].map(([route, rule, input = () => ({})]) => ({ route, rule, input }));
