import { account } from './account';
import { auth } from './auth';
import { blocks } from './blocks';
import { chat } from './chat';
import { common } from './common';
import { editor } from './editor';
import { imports } from './imports';
import { items } from './items';
import { legal } from './legal';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { phone } from './phone';
import { photos } from './photos';
import { reviews } from './reviews';
import { swaps } from './swaps';
import { wishes } from './wishes';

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
  imports,
  outbox,
  phone,
  moderation,
  notifications,
  legal,
  wishes,
};
