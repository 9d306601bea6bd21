import { fr } from '../../apps/mobile/src/i18n/fr/index.ts';
import { setOffline } from '../support/network.ts';
import { field } from '../support/steps.ts';
import { LONG_TITLE } from './world.ts';

interface Stop {
  name: string;
  /** As under `src/app`, with any query. `[id]` is that of `of`. */
  route: string;
  /** For a screen that no link opens: the route at which the steps end. */
  leadsTo?: string;
  of?: string;
  as?: string;
  /** Buttons to press, by name, or anything else to do. */
  steps?: (string | RegExp | ((page) => Promise<unknown>))[];
}

const { auth, chat, common, editor, imports, items, members, moderation, photos, swaps } = fr;

const tab = (name) => (page) => page.getByRole('tab', { name }).click();
const type = (name, text) => (page) => field(page, name).fill(text);
const flipFirst = (page) => page.getByRole('switch').first().click();
const checkFirst = (page) => page.getByRole('checkbox').first().click();

async function goOffline(page) {
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
}

async function chooseSpreadsheet(page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: imports.choose }).click();
  const buffer = Buffer.from(`Titre;Marque;Pièces\n"${LONG_TITLE}";Educa;?5\n;Trefl;500`);
  await (await chooser).setFiles({ name: 'collection.csv', mimeType: 'text/csv', buffer });
  await page.getByText(imports.reasons.no_title).waitFor();
}

const refuseWrites = (page) =>
  page.route(/\/(items\/\w+|messages)$/, (route) =>
    route.request().method() === 'GET'
      ? route.continue()
      : route.fulfill({ status: 403, json: { code: 'forbidden', message: '' } }),
  );

const write = (text) => [type(chat.message, text), chat.send];
const item = { route: 'items/[id]', of: 'item' };
const editItem = { route: 'items/[id]/edit', of: 'own' };
const thread = (of) => ({ route: 'swaps/[id]', of });
const guest = (route) => ({ name: route, route, as: 'guest' });
const plain = (route) => ({ name: route, route });

const SCREENS: Stop[] = [
  ...['welcome', 'sign-in', 'sign-in-code', 'reset-password', 'unsubscribe'].map(guest),
  ...['rules', 'privacy', 'contact'].map(guest),
  { ...guest('sign-up'), steps: [auth.signUp] },
  { name: 'setup', route: 'setup', as: 'newcomer', steps: [type(members.city, 'Vienne')] },
  { name: 'suspended', route: 'suspended', as: 'suspended' },
  { name: 'table', route: '' },
  { name: 'table-offline', route: '', steps: [goOffline] },
  { name: 'table-unconfirmed', route: '', as: 'unconfirmed' },
  { name: 'item', ...item },
  ...['box', 'drafts', 'import'].map(plain),
  { name: 'box-empty', route: 'box', as: 'unconfirmed' },
  { name: 'box-selecting', route: 'box', steps: [items.more, RegExp(items.select), checkFirst] },
  { name: 'import-preview', route: 'import', steps: [chooseSpreadsheet] },
  { name: 'new-item', route: 'items/new', steps: [common.save] },
  { name: 'edit-item', ...editItem },
  {
    name: 'refused-item',
    route: 'box',
    leadsTo: 'unsent/[id]',
    steps: [refuseWrites, flipFirst, common.edit],
  },
  plain('swaps'),
  { name: 'thread-pending', ...thread('pending') },
  { name: 'thread-accepted', ...thread('accepted') },
  { name: 'thread-completed', ...thread('completed') },
  { name: 'thread-offline', ...thread('pending'), steps: [goOffline, ...write('À samedi !')] },
  plain('wishes'),
  { name: 'wishes-mine', route: 'wishes', steps: [tab(fr.wishes.mine)] },
  { name: 'wish', route: 'wish?q=château&title=château' },
  { name: 'circle', route: 'circles/[id]', of: 'circle' },
  { name: 'member', route: 'users/[id]', of: 'marie' },
  ...['profile', 'edit-profile', 'blocked', 'decisions', 'delete-account'].map(plain),
  ...['notification-settings', 'sign-in-settings'].map(plain),
  { name: 'moderation', route: 'moderation', as: 'moderator' },
  {
    name: 'moderation-closed',
    route: 'moderation',
    as: 'moderator',
    steps: [tab(moderation.closed)],
  },
];

const SHEETS: Stop[] = [
  { name: 'filters', route: '', steps: [RegExp(items.filters)] },
  { name: 'photo', ...item, steps: [photos.enlarge] },
  { name: 'request', ...item, steps: [items.request] },
  { name: 'more', ...item, steps: [moderation.more] },
  { name: 'report', ...item, steps: [moderation.more, moderation.report.item] },
  { name: 'block', ...item, steps: [moderation.more, /^Bloquer/] },
  { name: 'box-actions', route: 'box', steps: [items.more] },
  {
    name: 'bulk-delete',
    route: 'box',
    steps: [items.more, RegExp(items.select), checkFirst, items.bulk.actions.delete],
  },
  { name: 'scan', route: 'items/new', steps: [editor.scan] },
  { name: 'delete-item', ...editItem, steps: [common.delete] },
  { name: 'discard', route: 'edit-profile', steps: [type(members.displayName, 'An'), common.back] },
  { name: 'import-column', route: 'import', steps: [chooseSpreadsheet, /^Marque/] },
  { name: 'import-undo', route: 'import', steps: [imports.undo] },
  { name: 'propose', ...thread('pending'), steps: [swaps.actions.propose] },
  { name: 'decline', ...thread('pending'), steps: [swaps.actions.decline] },
  { name: 'contact-warning', ...thread('pending'), steps: write('06 12 34 56 78') },
  {
    name: 'edit-message',
    ...thread('pending'),
    steps: [refuseWrites, ...write('Oui'), common.edit],
  },
  { name: 'review', ...thread('completed'), steps: [fr.reviews.leave] },
  { name: 'add-wish', route: 'wishes', steps: [fr.wishes.add] },
  {
    name: 'leave-circle',
    route: 'circles/[id]',
    of: 'circle',
    steps: [fr.wishes.circle.actions.decline],
  },
  { name: 'change-email', route: 'sign-in-settings', steps: [RegExp(auth.changeEmail)] },
  { name: 'change-password', route: 'sign-in-settings', steps: [RegExp(auth.changePassword)] },
  { name: 'confirm-email', route: 'sign-in-settings', as: 'unconfirmed', steps: [auth.haveCode] },
  { name: 'decision', route: 'moderation', as: 'moderator', steps: [moderation.actions.hide_item] },
  {
    name: 'sign-out',
    route: 'box',
    steps: [refuseWrites, flipFirst, tab(common.tabs.profile), RegExp(members.signOut)],
  },
];

export const STOPS = [...SCREENS, ...SHEETS.map((stop) => ({ ...stop, sheet: true }))];
