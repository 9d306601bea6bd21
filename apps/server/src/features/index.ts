import type { Feature } from '../kernel/feature.ts';
import { account } from './account/feature.ts';
import { auth } from './auth/feature.ts';
import { blocks } from './blocks/feature.ts';
import { catalogue } from './catalogue/feature.ts';
import { chat } from './chat/feature.ts';
import { circles } from './circles/feature.ts';
import { health } from './health/feature.ts';
import { imports } from './imports/feature.ts';
import { items } from './items/feature.ts';
import { members } from './members/feature.ts';
import { moderation } from './moderation/feature.ts';
import { notifications } from './notifications/feature.ts';
import { photos } from './photos/feature.ts';
import { places } from './places/feature.ts';
import { reviews } from './reviews/feature.ts';
import { swaps } from './swaps/feature.ts';
import { wishes } from './wishes/feature.ts';

/** Lowest first: a feature imports only from those above it in this list. */
export const features: Feature[] = [
  health,
  places,
  photos,
  members,
  notifications,
  auth,
  items,
  swaps,
  catalogue,
  chat,
  reviews,
  blocks,
  moderation,
  wishes,
  circles,
  imports,
  account,
];
