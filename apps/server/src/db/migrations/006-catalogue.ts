import { foldedWords } from '@puzzle-swap/domain/core';
import { type Kysely, sql } from 'kysely';
import { addColumns } from './add-columns.ts';
import { COUNTER, createIndex, createTable, FLAG, INTEGER, TEXT, TIME, USER } from './schema.ts';

const BATCH = 500;

interface StoredItem {
  id: string;
  title: string;
  status: string;
  listedAt: number | null;
}

/** Until now an item had no brand or set number, so its words are those of its title. */
async function indexTitles(db: Kysely<unknown>, items: StoredItem[]): Promise<void> {
  const listings = [];
  for (const { id, title, status, listedAt } of items) {
    const words = [...new Set(foldedWords(title))];
    await sql`update items set words = ${` ${words.join(' ')}`} where id = ${id}`.execute(db);
    if (status === 'swappable')
      listings.push(...words.map((word) => sql`(${word}, ${sql.lit(listedAt)}, ${id})`));
  }
  if (listings.length === 0) return;
  await sql`insert into "listingWords" (word, "listedAt", "itemId")
    values ${sql.join(listings)}`.execute(db);
}

async function indexStoredItems(db: Kysely<unknown>): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined; ) {
    const { rows }: { rows: StoredItem[] } = await sql<StoredItem>`
      select id, title, status, "listedAt" from items
      where id > ${after} order by id limit ${BATCH}`.execute(db);
    await indexTitles(db, rows);
    after = rows.at(-1)?.id;
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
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
    earlierHomes: COUNTER,
    earlierComplete: COUNTER,
    importId: 'text',
    importKey: 'text',
  });
  await createIndex(db, 'items', 'import', ['importId'], { where: '"importId" is not null' });
  for (const code of ['barcode', 'setNumber']) {
    await createIndex(db, 'items', code, [code, 'listedAt'], { where: `"${code}" is not null` });
  }

  await createTable(db, 'listingWords', ['word', 'listedAt', 'itemId'], {
    word: TEXT,
    listedAt: TIME,
    itemId: 'text not null references items (id) on delete cascade',
  });
  await createIndex(db, 'listingWords', 'item', ['itemId']);
  await indexStoredItems(db);

  await createTable(db, 'imports', ['id'], {
    id: TEXT,
    ownerId: USER,
    fileName: TEXT,
    fileHash: TEXT,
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
