import { toTimestamp } from '@puzzle-swap/domain/core';
import {
  DELETED_USER_NAME,
  type Me,
  type MemberCard,
  type Profile,
} from '@puzzle-swap/domain/members';
import { distanceBand, type Point } from '@puzzle-swap/domain/places';
import { hasCompleteProfile } from '../../http/authenticate.ts';
import type { Read } from '../../kernel/context.ts';
import { publicPhoto } from '../photos/links.ts';
import { blockedBy } from './blocks.ts';
import type { User } from './queries.ts';
import { mustConfirmEmail } from './standing.ts';

export function memberCard(user: User): MemberCard {
  const gone = user.status === 'deleting';
  return {
    id: user.id,
    displayName: gone ? DELETED_USER_NAME : user.displayName,
    avatarUrl:
      user.avatarId && user.status === 'active' ? publicPhoto(user.avatarId).thumbUrl : null,
    city: gone ? '' : user.city,
    status: user.status,
    ratingSum: user.ratingSum,
    ratingCount: user.ratingCount,
    completedSwaps: user.completedSwaps,
  };
}

export function profileView(user: User, viewer: Point): Profile {
  return {
    ...memberCard(user),
    distanceBand: distanceBand(viewer, user),
    createdAt: toTimestamp(user.createdAt),
  };
}

export async function meView({ db, config }: Read, user: User): Promise<Me> {
  return {
    ...memberCard(user),
    authId: user.id,
    email: user.email ?? '',
    emailConfirmed: user.emailState === 'confirmed',
    mustConfirmEmail: mustConfirmEmail(config, user),
    away: user.away === 1,
    avatar: user.avatarId ? publicPhoto(user.avatarId) : null,
    language: user.language,
    geohash5: user.geohash5 || null,
    country: user.country || null,
    profileComplete: hasCompleteProfile(user),
    isModerator: user.isModerator === 1,
    pushToken: null,
    blocked: await blockedBy(db, user.id),
    createdAt: toTimestamp(user.createdAt),
  };
}
