import { membersApi } from '@puzzle-swap/domain/members';
import type { Community } from '../testing/community.ts';

/** Cells around Lyon. Each member gets their own, so that a leaked one has an owner. */
const CELLS = [...'kms'].flatMap((row) =>
  [...'0123456789bcdefgh'].map((last) => `u05${row}${last}`),
);

/** Members who each have an address, a cell and a kept item that no one else may ever be sent. */
export function secretKeepers(community: Community) {
  const secrets = new Map<string, string[]>();
  return {
    async join(name: string, { isModerator = false } = {}) {
      const geohash5 = CELLS[secrets.size];
      const member = await (isModerator ? community.moderator(name) : community.join(name));
      await member.call(membersApi.updateMe, { body: { area: { geohash5 } } });
      const kept = await member.addItem({ title: `Secret of ${name}`, status: 'kept' });
      const [{ publicId }] = kept.photos;
      secrets.set(member.id, [member.email, `"${geohash5}"`, kept.title, kept.id, publicId]);
      return { ...member, kept };
    },

    keep: (member, secret: string) => secrets.get(member.id).push(secret),

    /** What `text` gives away to this viewer. */
    leaks(text: string, viewer?: { id: string }): string[] {
      const others = [...secrets].flatMap(([id, own]) => (id === viewer?.id ? [] : own));
      const internals = ['$argon2', '"x":', '"tile":', 'evidenceJson', 'previewJson'];
      return [...others, ...internals].filter((secret) => text.includes(secret));
    },
  };
}
