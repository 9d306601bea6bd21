import sharp from 'sharp';

export function jpeg({ width = 64, height = 48, colour = '#2f8aa3' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

export const asFile = (content: Buffer | string, name = 'photo.jpg') => new File([content], name);
