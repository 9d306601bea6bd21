import { readFileSync } from 'node:fs';
import { photosApi } from '@puzzle-swap/domain/photos';
import sharp from 'sharp';
import { expect } from 'vitest';
import { asFile, jpeg } from '../../testing/pictures.ts';
import { refusal, test } from '../../testing/test.ts';

test('a photo comes out upright and without metadata', async ({ community }) => {
  const original = await sharp(await jpeg({ width: 80, height: 40 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const photo = await (await community.join()).call(photosApi.upload, { file: asFile(original) });
  for (const path of [photo.url, photo.thumbUrl]) {
    const { width, height, exif, icc } = await sharp(
      await (await fetch(community.url + path)).bytes(),
    ).metadata();
    expect({ width, height, exif, icc }).toEqual({ width: 40, height: 80 });
  }
});

test('what is not a photo, or is too large, is refused', async ({ community }) => {
  const member = await community.join();
  const upload = async (content) =>
    (await refusal(member.call(photosApi.upload, { file: asFile(content) }))).code;
  expect(await upload('just text')).toBe('not_a_photo');
  expect(await upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
    'not_a_photo',
  );
  expect(await upload(Buffer.alloc(16 * 1024 * 1024))).toBe('photo_too_large');
  expect(await upload(await jpeg({ width: 8000, height: 7600 }))).toBe('photo_too_large');
});

test('a HEIC photo keeps its wide-gamut colours and loses its position', async ({ community }) => {
  const member = await community.join();
  const heic = readFileSync(new URL('red-and-green-p3.heic', import.meta.url));
  const photo = await member.call(photosApi.upload, { file: asFile(heic) });
  const image = sharp(await (await fetch(community.url + photo.url)).bytes());
  const { width, height, exif, icc } = await image.metadata();
  expect({ width, height, exif, icc }).toEqual({ width: 128, height: 64 });
  // Read as sRGB, the stored numbers would be a duller 194, 74, 52.
  const [red, green, blue] = await image.raw().toBuffer();
  expect(Math.hypot(red - 0xd2, green - 0x3c, blue - 0x28)).toBeLessThan(8);

  const cut = asFile(heic.subarray(0, heic.indexOf('mdat') + 20));
  expect((await refusal(member.call(photosApi.upload, { file: cut }))).code).toBe('not_a_photo');
});
