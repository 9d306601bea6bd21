import { itemWords } from '@puzzle-swap/domain/items';
import { type Kysely, sql } from 'kysely';
import { addColumns } from './add-columns.ts';
import {
  COUNTER,
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  isPostgres,
  TEXT,
  TIME,
  USER,
} from './schema.ts';

const BATCH = 100;
const LISTED = `status = 'swappable' and "ownerAbsent" = 0`;

interface StoredItem {
  id: string;
  title: string;
  status: string;
  listedAt: number | null;
}

/** Until now an item had no brand or set number, so its words are those of its title. */
async function indexTitles(db: Kysely<unknown>, stored: StoredItem[]): Promise<void> {
  const items = stored.map((item) => {
    const list = itemWords({ title: item.title, brand: null, setNumber: null });
    return { ...item, list, words: list.map((word) => ` ${word}`).join('') };
  });
  await sql`with titles (id, words) as (
      values ${sql.join(items.map(({ id, words }) => sql`(${id}, ${words})`))}
    ) update items set words = titles.words from titles where titles.id = items.id`.execute(db);

  const listings = items
    .filter(({ status }) => status === 'swappable')
    .flatMap(({ id, listedAt, list, words }) =>
      list.map((word) => sql`(${word}, ${listedAt}, ${id}, ${words})`),
    );
  if (listings.length === 0) return;
  await sql`insert into "listingWords" (word, "listedAt", "itemId", words)
    values ${sql.join(listings)}`.execute(db);
}

async function createSearchIndex(db: Kysely<unknown>): Promise<void> {
  // Either way, a word's rows are read whole from one run of one tree.
  const [text, included, storage] = isPostgres(db)
    ? [sql`text collate "C"`, sql`include (words)`, sql``]
    : [sql`text`, sql``, sql`without rowid`];
  await sql`create table "listingWords" (
    word ${text} not null,
    "listedAt" bigint not null,
    "itemId" ${text} not null references items (id) on delete cascade,
    words ${text} not null,
    primary key (word, "listedAt", "itemId") ${included}
  ) ${storage}`.execute(db);

  for (let after = ''; ; ) {
    const { rows } = await sql<StoredItem>`select id, title, status, "listedAt" from items
      where id > ${after} order by id limit ${BATCH}`.execute(db);
    const last = rows.at(-1);
    if (!last) break;
    await indexTitles(db, rows);
    after = last.id;
  }
  await createIndex(db, 'listingWords', 'item', ['itemId']);
}

async function createItemIndexes(db: Kysely<unknown>): Promise<void> {
  await createIndex(db, 'items', 'box', [
    'ownerId',
    'status',
    'createdAt',
    'id',
    'importId',
    'words',
  ]);
  await createIndex(db, 'items', 'import', ['importId'], { where: '"importId" is not null' });
  for (const code of ['barcode', 'setNumber'])
    await createIndex(db, 'items', code, [code, 'listedAt'], { where: `"${code}" is not null` });

  // These hold every column that the Table filters on, so a row is read only to be shown.
  const filtered = [
    'category',
    'condition',
    'pieceCount',
    'ownerId',
    'revision',
    'gameLanguage',
    'delivery',
    'smokeFree',
    'petFree',
    'words',
    'brandWords',
  ];
  const newest = ['listedAt', 'id'];
  await createIndex(db, 'items', 'world', [...newest, 'country', ...filtered], { where: LISTED });
  await createIndex(db, 'items', 'near', ['tile', ...newest, 'x', 'y', 'z', ...filtered], {
    where: LISTED,
  });

  // Every listing has a cover. Asking for one keeps these from queries that do not mean to use them.
  const shortcut = (name: string, columns: string[], only = '') =>
    createIndex(db, 'items', name, [...columns, ...newest], {
      where: `${LISTED} and "coverId" is not null ${only}`,
    });
  await shortcut('kind', ['category', 'pieceCount']);
  await shortcut('country', ['country']);
  for (const name of ['gameLanguage', 'delivery'])
    await shortcut(name, [name], `and "${name}" is not null`);
  for (const name of ['smokeFree', 'petFree']) await shortcut(name, [name], `and "${name}" = 1`);
}

async function createImports(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'imports', ['id'], {
    id: TEXT,
    ownerId: USER,
    fileName: TEXT,
    state: TEXT,
    previewJson: 'text',
    writer: 'text',
    itemCount: INTEGER,
    wishCount: INTEGER,
    writtenCount: INTEGER,
    createdAt: TIME,
    updatedAt: TIME,
  });
  await createIndex(db, 'imports', 'owner', ['ownerId', 'state', 'createdAt', 'id']);
}

/** What was received in earlier swaps can be added to a box too. */
async function createHandovers(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'handovers', ['itemId'], {
    itemId: TEXT,
    brand: 'text',
    setNumber: 'text',
    barcode: 'text',
    gameLanguage: 'text',
    homes: INTEGER,
    foundComplete: INTEGER,
  });
  await sql`insert into handovers ("itemId", homes, "foundComplete")
    select "itemId", 1, max(case when condition in ('like_new', 'complete_used') then 1 else 0 end)
    from "swapItems" join swaps on swaps.id = "swapId"
    where state = 'completed' group by "itemId"`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const name of ['items_box', 'items_world', 'items_near'])
    await sql`drop index ${sql.id(name)}`.execute(db);
  await addColumns(db, 'items', {
    brand: 'text',
    setNumber: 'text',
    barcode: 'text',
    gameLanguage: 'text',
    smokeFree: FLAG,
    petFree: FLAG,
    delivery: 'text',
    words: "text not null default ''",
    brandWords: "text not null default ''",
    revision: COUNTER,
    earlierHomes: COUNTER,
    earlierComplete: COUNTER,
    importId: 'text',
    importKey: 'text',
  });
  await createSearchIndex(db);
  await createItemIndexes(db);
  await createImports(db);
  await createHandovers(db);
}
