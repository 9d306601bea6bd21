import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { circles } from './circles';
import { common } from './common';
import { editor } from './editor';
import { imports } from './imports';
import { items } from './items';
import { legal } from './legal';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { reviews } from './reviews';
import { safety } from './safety';
import { swaps } from './swaps';
import { wishes } from './wishes';

export const en = {
  common,
  auth,
  members,
  legal,
  items,
  editor,
  photos,
  imports,
  swaps,
  chat,
  reviews,
  notifications,
  safety,
  moderation,
  account,
  wishes,
  circles,
};
