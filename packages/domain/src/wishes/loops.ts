export const LOOP_SIZES = [2, 3, 4] as const;

/** For each member, those who have something that they want. */
export type Wants = Map<string, Map<string, unknown>>;

/** Loops of `size` different members, each wanting from the next, and the last from the first. */
export function* loopsFrom(wants: Wants, path: string[], size: number): Generator<string[]> {
  const givers = wants.get(path.at(-1) ?? '') ?? new Map();
  if (path.length === size) {
    if (givers.has(path[0])) yield path;
    return;
  }
  for (const giver of givers.keys()) {
    if (!path.includes(giver)) yield* loopsFrom(wants, [...path, giver], size);
  }
}
