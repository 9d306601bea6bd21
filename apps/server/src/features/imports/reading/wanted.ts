import { setNumberSpellings } from '@puzzle-swap/domain/items';
import { filtersOf, isSpecific, WISH_LIMITS } from '@puzzle-swap/domain/wishes';
import type { Draft } from '../../items/columns.ts';
import { looseContent, type WishContent } from '../../wishes/content.ts';

/** Gathers the wishes that a file adds to those already held. */
export function gatherWishes(heldKeys: string[]) {
  const keys = new Set(heldKeys);
  const wishes: WishContent[] = [];

  /** Returns why not, if the row cannot become a wish. */
  function wishFor(title: string, { category, setNumber }: Draft) {
    // A set's number finds it under any title.
    const words = setNumber ? setNumberSpellings(setNumber)[0] : title;
    if (!isSpecific({ q: words })) return 'no_title';
    const wish = looseContent(filtersOf({ words, category: [category] }), title);
    if (keys.has(wish.key)) return undefined;
    if (keys.size >= WISH_LIMITS.perMember) return 'too_many_wishes';
    keys.add(wish.key);
    wishes.push(wish);
    return undefined;
  }
  return { wishes, wishFor };
}
