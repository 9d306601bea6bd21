import { sql } from 'kysely';
import { expect } from 'vitest';

const ACTIVE = `('accepted', 'shipped_partial')`;
const OPEN = `('pending', 'accepted', 'shipped_partial')`;
/** A lapsed request is expired to everyone, whether or not the job has said so. */
const PENDING = `(state = 'pending' and "deadlineAt" > (select now from clock))`;
const TERMS = `"swapItems" join swaps on swaps.id = "swapId"`;
/** A hidden item keeps the status that it would otherwise have. */
const STATUS = `coalesce((select status from "hiddenItems" where "itemId" = items.id), items.status)`;

/** What must never be, each as a query for the ids at fault. They share no code with the server. */
const FAULTS = {
  'an item is in two active swaps': `
    select "itemId" from ${TERMS} where state in ${ACTIVE} group by "itemId" having count(*) > 1`,
  'an item is in_swap without an active swap': `
    select id from items where ${STATUS} = 'in_swap'
    and id not in (select "itemId" from ${TERMS} where state in ${ACTIVE})`,
  "an active swap's item is not in_swap": `
    select "itemId" from ${TERMS} where state in ${ACTIVE}
    and "itemId" not in (select id from items where ${STATUS} = 'in_swap')`,
  'a pending request names an item that is not swappable': `
    select "itemId" from ${TERMS} where ${PENDING}
    and "itemId" not in (select id from items where status = 'swappable')`,
  "a completed swap's item is not swapped": `
    select id from items where ${STATUS} <> 'swapped'
    and id in (select "itemId" from ${TERMS} where state = 'completed')`,
  'an item is swapped without a swap that ended': `
    select id from items where ${STATUS} = 'swapped'
    and id not in (select "itemId" from ${TERMS} where state in ('completed', 'cancelled'))`,
  'a swappable item is a draft': `
    select id from items where status = 'swappable' and ("coverId" is null or condition is null)`,
  'an item has not followed its owner': `
    select items.id from items join users on users.id = "ownerId"
    where items.geohash5 <> users.geohash5
    or ("ownerAbsent" = 1) <> (users.status <> 'active' or away = 1)`,
  'the search index holds an item that is not listed': `
    select "itemId" from "listingWords"
    where "itemId" not in (select id from items where status = 'swappable')`,

  'an open swap has no deadline, or a closed one has': `
    select id from swaps where (state in ${OPEN}) <> ("deadlineAt" is not null)`,
  'a swap is in the wrong list': `
    select id from swaps join "swapParties" on id = "swapId" where (state in ${OPEN}) = (list = 'past')`,
  'a dispute is in no queue': `
    select id from swaps where "disputedAt" is not null
    and id not in (select "targetId" from reports where state = 'open')`,
  'a request is pending across a block': `
    select id from swaps join blocks
    on "blockerId" in ("ownerId", "requesterId") and "blockedId" in ("ownerId", "requesterId")
    where ${PENDING}`,
  'an unshipped swap waits on a member who is gone': `
    select swaps.id from swaps join users on users.id in ("ownerId", "requesterId")
    where (${PENDING} or state = 'accepted') and status <> 'active'`,
  "a circle's legs have parted before any was shipped": `
    select "circleId" from swaps where "circleId" is not null group by "circleId"
    having count(distinct state) > 1 and count(case when state in ('pending', 'accepted') then 1 end) > 0`,
  'a circle is under way without everyone having agreed': `
    select id from swaps join "circleMembers" using ("circleId") where state in ${ACTIVE} and agreed = 0`,
  'a member has over ten pending requests': `
    select "requesterId" from swaps where ${PENDING} and "circleId" is null
    group by "requesterId" having count(*) > 10`,

  'completedSwaps differs from a recount': `
    select id from users where "completedSwaps" <> (
      select count(*) from swaps where state = 'completed'
      and ("requesterId" = users.id or ("ownerId" = users.id and "circleId" is null)))`,
  'a rating differs from a recount': `
    select id from users where ("ratingSum", "ratingCount") <> (
      select coalesce(sum(stars), 0), count(*) from reviews where "subjectId" = users.id and removed = 0)`,
  "a thread's numbers have a gap": `
    select id from swaps where ("lastSeq", "lastSeq") <> (
      select count(*), max(seq) from messages where "swapId" = swaps.id)`,
  // Nothing records which messages raised no count: a blocked member's, or a circle's repeats.
  'an unread count is not between its two recounts': `
    select "swapId" from "swapParties" as party join swaps on id = "swapId" where not (
      select "unreadCount" between count(case when kind = 'system' and "circleId" is null then 1 end) and count(*)
      from messages where "swapId" = party."swapId" and seq > "readSeq"
      and "senderId" is distinct from party."userId")`,
  'a photo in use is due to be swept, or an unused one is not': `
    select "publicId" from uploads
    where ("unattachedAt" is null) <> ("publicId" in (select "publicId" from attachments))`,
};

const ALL = Object.entries(FAULTS).map(
  ([fault, query]) => sql`select ${sql.lit(fault)} as fault, ids.* from (${sql.raw(query)}) as ids`,
);

export async function expectConsistent(db, { now = Date.now(), when = '' } = {}): Promise<void> {
  const faults = sql`with clock as (select ${sql.lit(now)} as now) ${sql.join(ALL, sql` union all `)}`;
  expect((await faults.execute(db)).rows, when).toEqual([]);
}
