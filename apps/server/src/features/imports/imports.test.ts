import { DAY, MINUTE } from '@puzzle-swap/domain/core';
import { importsApi } from '@puzzle-swap/domain/imports';
import { itemsApi } from '@puzzle-swap/domain/items';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { asFile } from '../../testing/pictures.ts';
import { refusal, test } from '../../testing/test.ts';
import { writeDrafts } from './confirm.ts';
import { importPath } from './records.ts';

const preview = (member, content) =>
  member.call(importsApi.upload, { file: asFile(content, 'list.csv') });
const confirm = (member, { id }) => member.call(importsApi.confirm, { params: { id } });
const boxOf = async (member) => (await member.call(itemsApi.box, { query: {} })).items;
const keptCount = async (member) => (await member.call(itemsApi.boxCounts, { query: {} })).kept;
const lakes = (count) =>
  `Title,Pieces\n${Array.from({ length: count }, (_, at) => `Lake ${at},500`).join('\n')}`;

test('an import adds drafts once, and undo spares the edited ones', async ({ community }) => {
  const [member, other] = [await community.join(), await community.join()];
  const file = 'Title,Pieces,Qty,Wanted\nLake,500,2,\nHills,1000,1,\nDunes,500,,yes';
  const first = await preview(member, file);
  const params = { id: first.id };
  expect(first).toMatchObject({ itemCount: 3, wishCount: 1 });
  expect(await boxOf(member)).toEqual([]);
  expect((await refusal(confirm(other, first))).status).toBe(404);
  expect(await confirm(member, first)).toMatchObject({ itemCount: 3, wishCount: 1 });
  expect(await confirm(member, first)).toMatchObject({ state: 'done', itemCount: 3 });

  const drafts = await member.call(itemsApi.drafts, { query: {} });
  expect(drafts.items.map((item) => item.title)).toEqual(['Lake', 'Lake', 'Hills']);
  const edit = (body) => member.call(itemsApi.update, { params: drafts.items[2], body });
  expect((await refusal(edit({ status: 'swappable' }))).fields).toHaveProperty('photos');
  await edit({ title: 'Green hills', condition: 'like_new', photos: [await member.upload()] });
  expect((await member.call(itemsApi.drafts, { query: {} })).total).toBe(2);

  expect(await preview(member, file)).toMatchObject({
    itemCount: 0,
    wishCount: 0,
    alreadyCount: 3,
  });
  expect((await refusal(other.call(importsApi.undo, { params }))).status).toBe(404);
  expect(await member.call(importsApi.undo, { params })).toEqual({ removedCount: 2 });
  expect(await boxOf(member)).toMatchObject([{ title: 'Green hills' }]);
  expect((await member.call(importsApi.list, { query: {} })).items).toEqual([]);
});

test('the member corrects the columns and the category', async ({ community }) => {
  const member = await community.join();
  const { id } = await preview(member, 'Harbour;500\nMeadow;750');
  expect((await refusal(confirm(member, { id }))).code).toBe('import_needs_title');
  const body = { hasHeadings: false, category: 'brick_set', fields: ['title', 'pieceCount'] };
  await member.call(importsApi.correct, { params: { id }, body });
  await confirm(member, { id });
  expect(await boxOf(member)).toMatchObject([
    { title: 'Harbour', category: 'brick_set', pieceCount: 500, status: 'kept' },
    { title: 'Meadow' },
  ]);
  await community.context.settle();
  expect(
    await community.context.files.read(importPath({ id, ownerId: member.id })),
  ).toBeUndefined();
});

test('two copies of a file confirmed at once add it once', async ({ community }) => {
  const member = await community.join();
  const previews = [await preview(member, lakes(250)), await preview(member, lakes(250))];
  await Promise.allSettled(previews.map((each) => confirm(member, each)));
  expect(await keptCount(member)).toBe(250);
});

test('an import cut off before its last commit shows nothing, and can be redone', async ({
  community,
}) => {
  const member = await community.join();
  const { id } = await preview(member, lakes(250));
  await writeDrafts(community.context, member.id, id);
  expect(await member.call(importsApi.get, { params: { id } })).toMatchObject({
    state: 'writing',
    writtenCount: 250,
  });
  expect([await keptCount(member), await boxOf(member)]).toEqual([0, []]);
  expect((await refusal(confirm(member, { id }))).code).toBe('import_busy');
  community.advance(3 * MINUTE);
  await confirm(member, { id });
  expect(await keptCount(member)).toBe(250);
});

test('an abandoned import is forgotten with its file and drafts', async ({ community }) => {
  const member = await community.join();
  const { db, files } = community.context;
  const { id } = await preview(member, lakes(3));
  await writeDrafts(community.context, member.id, id);
  community.advance(2 * DAY);
  await community.runJobs();
  expect(await db.selectFrom('items').select('id').execute()).toEqual([]);
  expect(await files.read(importPath({ id, ownerId: member.id }))).toBeUndefined();
  expect((await refusal(confirm(member, { id }))).status).toBe(404);
});

test('refusals cross from the worker, and a large file never reaches it', async ({ community }) => {
  const member = await community.join();
  expect(await refusal(preview(member, 'Part,Color,Quantity\n3001,4,2'))).toMatchObject({
    status: 400,
    code: 'import_parts_list',
  });
  expect((await refusal(preview(member, Buffer.alloc(11 * 2 ** 20)))).code).toBe(
    'import_too_large',
  );
});

test.for(['en', 'fr'])(
  'a box exported in %s has no formula and imports back unchanged',
  async (language, { community }) => {
    const [owner, heir] = [await community.join(), await community.join()];
    const photos = [await owner.upload()];
    const fields = [
      { title: '=1+1;@A1,+2', brand: "'=quoted", description: 'Été, "bagged"\n- poster\n-1' },
      { title: 'Total', category: 'brick_set', setNumber: '6200-2', barcode: '036000291452' },
      { condition: 'missing_pieces', title: '1-2-3', missingNote: '1/2', delivery: 'both' },
      { category: 'board_game', pieceCount: null, gameLanguage: 'none', condition: 'new_sealed' },
      { smokeFree: true, petFree: true, delivery: 'meet', condition: 'like_new' },
    ];
    for (const item of fields) await owner.addItem({ photos, status: 'kept', ...item });
    const download = async (member) =>
      Buffer.from(await (await member.raw(importsApi.exportBox, { query: { language } })).bytes());

    const file = await download(owner);
    expect(String(file)).toMatch(language === 'en' ? /^\uFEFFTitle,/ : /^\uFEFFTitre;/);
    for (const delimiter of [',', ';']) {
      const cells = Papa.parse(String(file), { delimiter }).data.flat();
      expect(cells.filter((cell) => /^\s*[-=+@]/.test(cell))).toEqual([]);
    }
    expect(await preview(owner, file)).toMatchObject({ itemCount: 0, alreadyCount: 5 });
    await confirm(heir, await preview(heir, file));
    const content = ({ id, ownerId, owner, photos, createdAt, updatedAt, ...said }) => said;
    expect((await boxOf(heir)).map(content)).toEqual((await boxOf(owner)).map(content));
  },
);
