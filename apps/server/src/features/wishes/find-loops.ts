import { hash } from 'node:crypto';
import { LOOP_SIZES, loopsFrom } from '@puzzle-swap/domain/wishes';
import type { Read } from '../../kernel/context.ts';
import { loadBlocks } from '../members/blocks.ts';
import { pendingSwaps } from '../swaps/queries.ts';
import { type Edge, edgesBetween, membersBetween } from './graph.ts';

/** What keeps one search short, whatever the size of the community. */
const BOUNDS = {
  /** The nearest members followed in each direction, and between the two. */
  neighbours: 200,
  edges: 5000,
  loops: 2000,
  dismissals: 5000,
};

export interface Loop {
  id: string;
  /** The member wants the first edge's item, and gives the last one's. */
  edges: Edge[];
}

/** A dismissal is of these people for this item: another of their items can be offered later. */
function matchId(members: string[], itemId: string): string {
  return `mt_${hash('sha256', [...members, itemId].join(' '), 'hex').slice(0, 20)}`;
}

const longestLeg = ({ edges }: Loop) => Math.min(...edges.map((edge) => edge.closeness));
const nearest = (ids: string[]) => [...new Set(ids)].slice(0, BOUNDS.neighbours);

function indexEdges(edges: Edge[]): Map<string, Map<string, Edge[]>> {
  const byUser = [...Map.groupBy(edges, (edge) => edge.userId)];
  return new Map(byUser.map(([userId, own]) => [userId, Map.groupBy(own, (edge) => edge.ownerId)]));
}

/** The matches that the member has dismissed, and the items that they have already asked for. */
async function alreadySeen({ db, clock }: Read, memberId: string): Promise<Set<string>> {
  const dismissed = await db
    .selectFrom('dismissedMatches')
    .select('matchId as id')
    .where('userId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .limit(BOUNDS.dismissals)
    .execute();
  const requested = await pendingSwaps(db, clock.now())
    .innerJoin('swapItems', 'swapId', 'swaps.id')
    .select('itemId as id')
    .where('requesterId', '=', memberId)
    .execute();
  return new Set([...dismissed, ...requested].map((row) => row.id));
}

/**
 * Works outwards from both ends: whom the member wants from, and who wants from them. Longer loops
 * are looked for only while there are fewer than `wanted`.
 */
export async function findLoops(read: Read, memberId: string, wanted: number): Promise<Loop[]> {
  const { db } = read;
  const outward = await edgesBetween(db, { userIds: [memberId] }, BOUNDS.edges);
  if (outward.length === 0) return [];
  const inward = await edgesBetween(db, { ownerIds: [memberId] }, BOUNDS.edges);
  if (inward.length === 0) return [];
  const [givers, takers] = [
    nearest(outward.map((edge) => edge.ownerId)),
    nearest(inward.map((edge) => edge.userId)),
  ];

  async function middleEdges(size: number): Promise<Edge[]> {
    if (size === 2) return [];
    if (size === 3) return edgesBetween(db, { userIds: givers, ownerIds: takers }, BOUNDS.edges);
    const between = await membersBetween(db, givers, takers, BOUNDS.neighbours);
    if (between.length === 0) return [];
    return [
      ...(await edgesBetween(db, { userIds: givers, ownerIds: between }, BOUNDS.edges)),
      ...(await edgesBetween(db, { userIds: between, ownerIds: takers }, BOUNDS.edges)),
    ];
  }

  const found: Loop[] = [];
  let seen: Set<string> | undefined;
  for (const size of LOOP_SIZES) {
    if (found.length >= wanted) break;
    const wants = indexEdges([...outward, ...inward, ...(await middleEdges(size))]);
    const groups = loopsFrom(wants, [memberId], size).take(BOUNDS.loops).toArray();
    if (groups.length === 0) continue;
    seen ??= await alreadySeen(read, memberId);
    const hasBlock = await loadBlocks(db, [...new Set(groups.flat())]);

    const loops = groups
      .filter((members) => !hasBlock(members))
      .flatMap((members): Loop[] => {
        const [own = [], ...others] = members.map(
          (id, index) => wants.get(id)?.get(members[index + 1] ?? memberId) ?? [],
        );
        const first = own.find(
          ({ itemId }) => !seen?.has(itemId) && !seen?.has(matchId(members, itemId)),
        );
        return first
          ? [
              {
                id: matchId(members, first.itemId),
                edges: [first, ...others.flatMap((edges) => edges.slice(0, 1))],
              },
            ]
          : [];
      });
    found.push(...loops.sort((a, b) => longestLeg(b) - longestLeg(a)));
  }
  return found;
}
