import { account } from './account';
import { auth } from './auth';
import { blocks } from './blocks';
import { chat } from './chat';
import { common } from './common';
import { editor } from './editor';
import { items } from './items';
import { members } from './members';
import { photos } from './photos';
import { reviews } from './reviews';
import { swaps } from './swaps';

export const fr = {
  common,
  auth,
  members,
  items,
  editor,
  photos,
  swaps,
  chat,
  reviews,
  blocks,
  account,
};
