import { HOUR } from '@puzzle-swap/domain/core';
import type { Photo } from '@puzzle-swap/domain/photos';
import type { Read } from '../../kernel/context.ts';

const LINK_LIFETIME = 6 * HOUR;

/** Addresses that work for anyone, for as long as something public shows the photo. */
export function publicPhoto(publicId: string, search = ''): Photo {
  const base = `/photos/${publicId}`;
  return { publicId, url: `${base}/full${search}`, thumbUrl: `${base}/thumb${search}` };
}

/** Addresses that expire. They change once an hour, so that browsers can cache the photo. */
export function signedPhoto({ clock, secret }: Read, publicId: string): Photo {
  const expires = Math.ceil(clock.now() / HOUR) * HOUR + LINK_LIFETIME;
  const signature = secret.sign('photo', `${publicId} ${expires}`);
  return publicPhoto(publicId, `?expires=${expires}&signature=${signature}`);
}

export function isValidLink(
  { clock, secret }: Read,
  publicId: string,
  { expires = 0, signature = '' }: { expires?: number; signature?: string },
): boolean {
  return expires > clock.now() && secret.verify('photo', `${publicId} ${expires}`, signature);
}
