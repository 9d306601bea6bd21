import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { planImport } from './plan.ts';

const plan = (content, chosen = {}, fileName = 'list.csv') =>
  planImport({ fileName, content: Buffer.from(content), chosen, box: [], wishKeys: [] }).then(
    (planned) => ({
      ...planned,
      drafts: planned.drafts.map((json) => JSON.parse(json)),
      wishes: planned.wishes.map(({ title, filtersJson }) => ({
        title,
        ...JSON.parse(filtersJson),
      })),
    }),
  );
const failure = (content) => plan(content).catch(({ code, fields }) => fields?.file ?? code);

const PUZZLES = [
  ['Mes puzzles'],
  [],
  ['N°', 'Titre', 'Marque', 'Nombre de pièces', 'État', 'Prix', 'Remarques'],
  ['1', 'Forêt d’été', 'Educa', '1\u00a0000', 'Comme neuf', '12', 'cadeau de Léa'],
  [],
  ['2', ' Le cœur du port ', 'Nathan', '1500 pièces', 'complet'],
  ['3', 'Marée basse', 'Trefl', '2.000', 'il manque une pièce'],
  ['', 'Total', '', '4500'],
];
const text = (separator, end) => PUZZLES.map((row) => row.join(separator)).join(end);
const workbook = (sheets) =>
  writeXlsx(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map((value) => ({ value }))),
    })),
  ).toBuffer();

test.for([
  ['UTF-8', () => text(',', '\n')],
  ['UTF-8 with a mark', () => `\uFEFF${text(';', '\r\n')}`],
  ['Windows-1252', () => iconv.encode(text(';', '\r\n'), 'win1252')],
  ['Mac Roman', () => iconv.encode(text(';', '\r'), 'macroman')],
  ['UTF-16', () => iconv.encode(text('\t', '\r\n'), 'utf16')],
  ['xlsx', () => workbook({ Notes: [['Hello']], Liste: PUZZLES })],
])('a home-made French sheet reads the same as %s', async ([, content]) => {
  const { drafts, preview } = await plan(await content());
  expect(drafts).toMatchObject([
    { title: 'Forêt d’été', brand: 'Educa', pieceCount: 1000, condition: 'like_new' },
    { title: 'Le cœur du port', pieceCount: 1500, condition: 'complete_used', setNumber: null },
    { title: 'Marée basse', pieceCount: 2000, condition: 'missing_pieces', category: 'puzzle' },
  ]);
  expect(preview.skipped).toEqual([{ row: 8, title: 'Total', reason: 'total' }]);
  expect(JSON.stringify(drafts)).not.toContain('Léa');
});

test('one accent, however late in the file, is read right', async () => {
  const { drafts } = await plan(
    `Title\n${'The sea in the early morning light\n'.repeat(7000)}Café`,
  );
  expect(drafts.at(-1).title).toBe('Café');
});

test('BoardGameGeek: only own=1 is owned, and titles are fitted', async () => {
  const { drafts, wishes, preview } = await plan(
    [
      'objectname,objectid,own,fortrade,wishlist,wishlistpriority,privatecomment,version_languages',
      'Go,1,1,0,0,3,paid too much,English; Spanish',
      'Go,1,1,0,0,3,,Polish',
      `${'Long '.repeat(30)},2,1,0,0,3,,`,
      'Ra,3,0,0,1,2,,',
      'Gone,4,0,1,0,3,,',
    ].join('\n'),
  );
  expect(drafts).toMatchObject([
    { title: '“Go”', category: 'board_game', gameLanguage: 'en', description: '' },
    { title: '“Go”', gameLanguage: 'other' },
    { title: `${'Long '.repeat(16).trim()}…` },
  ]);
  expect(wishes).toEqual([{ title: 'Ra', q: 'Ra', category: ['board_game'] }]);
  expect(preview.skipped).toEqual([{ row: 6, title: 'Gone', reason: 'not_owned' }]);
});

test('Brickset: quantities, a spare field, and "owned new" is not sealed', async () => {
  const { drafts } = await plan(
    'Number,Theme,Subtheme,Set name,Pieces,UPC,EAN,Qty owned,Qty owned new\n' +
      '"900-1",Town,,"Mill, red",120,036000291452,4006381333931,2,2,\n' +
      '"901-1",Town,,Barn,,36000291452,,1,1,\n',
  );
  const mill = { title: 'Mill, red', brand: 'LEGO', setNumber: '900-1', barcode: '4006381333931' };
  expect(drafts).toMatchObject([
    { ...mill, category: 'brick_set', condition: null },
    mill,
    { pieceCount: null, barcode: '0036000291452' },
  ]);
});

test('Rebrickable: a set list is named by its numbers', async () => {
  const { drafts } = await plan(
    'Set Number,Quantity,Includes Spares,Inventory Ver\n900-1,1,True,1',
  );
  expect(drafts).toMatchObject([{ title: 'LEGO 900-1', category: 'brick_set' }]);
});

test.for([
  ['Title,Pieces\nHarbour,500\n-----,-----', 'Harbour'],
  ['```csv\nTitle,Pieces\nHarbour,500\n```', 'Harbour'],
  ['Set Number,Quantity,Includes Spares\n900-1,1,True\nUpdated 3 May 2026', 'LEGO 900-1'],
  ['Set Number,Quantity,Includes Spares\n900-1,1,True\nEnd', 'LEGO 900-1'],
])('a rule or a note under the table is not an item: %j', async ([content, title]) => {
  const { drafts, preview } = await plan(content);
  expect(drafts).toMatchObject([{ title }]);
  expect(preview.skipped).toMatchObject([{ reason: 'no_title' }]);
});

test('Puzzle Tracker: wishes, sales and missing pieces', async () => {
  const { drafts, wishes } = await plan(
    'ID,Name,Brand,Number of elements,Status,Missing pieces,Bar code,Tags,Notes\n' +
      'a,Harbour,Dino,500,Completed,2,,,\nb,Meadow,Dino,500,Waiting list,0,,,\n' +
      'c,Lanterns,Dino,500,Wish list,,,,\nd,Cliffs,Dino,500,Sold,,,,',
  );
  expect(drafts).toMatchObject([
    { title: 'Harbour', condition: 'missing_pieces', missingNote: '2' },
    { title: 'Meadow', condition: null },
  ]);
  expect(wishes).toMatchObject([{ title: 'Lanterns', category: ['puzzle'] }]);
});

test('what cannot be used is listed with its row', async () => {
  const { drafts, preview } = await plan(
    'Title,Pieces,Qty\nLake,2 x 500,1\n,500,1\nHills,500,some\nSalt, pepper,500,1\nDunes,1.5,',
  );
  expect(drafts).toMatchObject([{ pieceCount: null }, { pieceCount: null }]);
  expect(preview.unread).toMatchObject([
    { row: 2, field: 'pieceCount', value: '2 x 500' },
    { row: 6, value: '1.5' },
  ]);
  expect(preview.skipped.map(({ row, reason }) => [row, reason])).toEqual([
    [3, 'no_title'],
    [4, 'bad_quantity'],
    [5, 'extra_cells'],
  ]);
});

test.for([
  ['import_empty', () => ''],
  ['import_empty', () => 'Title,Pieces\n'],
  ['import_parts_list', () => 'Part,Color,Quantity\n3001,4,12'],
  ['import_unreadable', () => Buffer.from(Array.from({ length: 999 }, (_, at) => at % 251))],
  ['import_unreadable', () => zipSync({ 'notes.txt': Buffer.from('hello') })],
  ['import_too_many_rows', () => `Title\n${'Lake\n'.repeat(10_001)}`],
  ['import_too_many_rows', () => `Title,Qty\n${'Lake,99\n'.repeat(102)}`],
  ['import_too_many_columns', () => `Title${',x'.repeat(200)}\nLake`],
  ['import_too_large', () => zipSync({ 'xl/a.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 })],
])('a file is refused as %s', async ([code, content]) => {
  expect(await failure(content())).toEqual({ code });
});

test('a stray quotation mark names its row rather than swallowing the rest', async () => {
  expect(await failure('Title,Pieces\nLake,500\n"Big Ben,500\nHills,500')).toEqual({
    code: 'import_open_quote',
    limit: 3,
  });
});

test.for([
  ['Condition', 'Pas neuf', null, true],
  ['Condition', 'Opened but new', null, true],
  ['Condition', 'Ne manque rien', 'complete_used', false],
  ['Condition', 'Like new, 1 missing', 'missing_pieces', false],
  ['Missing pieces', 'None missing', null, false],
  ['Missing pieces', 'Not checked', null, true],
  ['Missing pieces', '2 of the sky', 'missing_pieces', false],
])('%s "%s" is the condition %s', async ([heading, cell, condition, isListed]) => {
  const { drafts, preview } = await plan(`Title;${heading}\nLake;${cell}`);
  expect([drafts[0].condition, preview.unread.length > 0]).toEqual([condition, isListed]);
});

test.for([
  ['Statut', 'Vendue', [0, 0, 0]],
  ['Status', 'Sold 2023', [0, 0, 0]],
  ['Status', 'On wishlist', [0, 1, 0]],
  ['Status', 'Not sold', [1, 0, 1]],
  ['Owned', 'Wishlist', [0, 1, 0]],
  ['Owned', '☐', [0, 0, 0]],
  ['Owned', 'Perhaps', [1, 0, 1]],
])('%s "%s" gives these items, wishes and doubts: %j', async ([heading, cell, counts]) => {
  const { preview } = await plan(`Title;${heading}\nLake;${cell}`);
  expect([preview.itemCount, preview.wishCount, preview.unread.length]).toEqual(counts);
});

test('a column without a heading, and a TSV without quoting, lose no row', async () => {
  expect((await plan('Title,Pieces,,\nLake,500,a gift,\nHills,750,,')).drafts).toHaveLength(2);
  const { drafts } = await plan('Title\tPieces\n"Starry Night" Van Gogh\t1000');
  expect(drafts).toMatchObject([{ title: '"Starry Night" Van Gogh', pieceCount: 1000 }]);
});

test('the other sheets of a workbook neither refuse it nor pass for what is owned', async () => {
  const file = await workbook({
    Wishlist: [
      ['Title', 'Brand', 'Pieces'],
      ['Dunes', 'Educa', '500'],
    ],
    Log: [Array(201).fill('day')],
    Puzzles: [
      ['Title', 'Pieces'],
      ['Lake', '500'],
    ],
  });
  expect((await plan(file)).drafts).toMatchObject([{ title: 'Lake' }]);
  expect(await plan(file, { sheet: 0 })).toMatchObject({
    drafts: [],
    wishes: [{ title: 'Dunes' }],
  });
  await expect(plan(file, { sheet: 1 })).rejects.toMatchObject({ code: 'import_too_many_columns' });
});

test('a namesake in another category, or a copy swapped away, is not this copy', async () => {
  const catan = { title: 'Catan', brand: null, setNumber: null, pieceCount: null, importKey: null };
  const box = [
    { ...catan, category: 'board_game', status: 'kept' },
    { ...catan, category: 'puzzle', status: 'swapped' },
  ];
  const content = Buffer.from('Title,Category\nCatan,Puzzle\nCatan,Game');
  const { preview } = await planImport({ fileName: '', content, chosen: {}, box });
  expect(preview).toMatchObject({ alreadyCount: 1, sample: [{ category: 'puzzle' }] });
});
