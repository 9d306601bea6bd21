import { fold, rule, text } from '../core/index.ts';

export const DISPLAY_NAME_LIMITS = { min: 3, max: 30 };
export const DELETED_USER_NAME = 'Deleted user';

const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;
const RESERVED = [
  DELETED_USER_NAME,
  'Utilisateur supprimé',
  'Moderator',
  'Modérateur',
  'Modératrice',
].map(fold);

export const displayNameSchema = text(DISPLAY_NAME_LIMITS)
  .refine((name) => !INVISIBLE.test(name), rule('invalid_characters'))
  .refine((name) => !RESERVED.includes(fold(name)), rule('name_reserved'));
