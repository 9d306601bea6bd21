import sharp from 'sharp';

const rect = (x: number, y: number, width: number, height: number, fill: string, corner = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (points: string, fill: string) => `<polygon points="${points}" fill="${fill}"/>`;
const ground = (fill: string) => rect(0, 0, 100, 100, fill);

function around(x: number, y: number, radius: number, count: number): [number, number][] {
  return Array.from({ length: count }, (_, step) => {
    const angle = (2 * Math.PI * step) / count;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  });
}

const hexagon = (x: number, y: number, fill: string) => shape(around(x, y, 18, 6).join(' '), fill);

const flower = (x: number, y: number, fill: string) =>
  shape(`${x - 1},${y} ${x + 1},${y} 51,100 49,100`, '#3E7A4E') +
  around(x, y, 7, 6)
    .map(([petalX, petalY]) => disc(petalX, petalY, 5, fill))
    .join('') +
  disc(x, y, 4, '#FCE7A8');

const brick = (x: number, y: number, studs: number, fill: string) =>
  rect(x, y, studs * 16, 18, fill, 2) +
  Array.from({ length: studs }, (_, stud) => rect(x + 3 + stud * 16, y - 4, 10, 6, fill, 1.5)).join(
    '',
  );

const die = (x: number, y: number, pips: number) =>
  rect(x - 16, y - 16, 32, 32, '#FBF7F0', 6) +
  around(x, y, 9, pips)
    .map(([pipX, pipY]) => disc(pipX, pipY, 2.8, '#26211C'))
    .join('');

const SCENES = {
  lake: [
    ground('#BFE0F0'),
    disc(78, 22, 9, '#FDE7A6'),
    shape('0,62 30,20 52,50 68,34 100,64', '#5E7F9B'),
    shape('22,31 30,20 38,31 33,29 29,34', '#FFFFFF'),
    rect(0, 62, 100, 38, '#2F8AA3'),
    disc(0, 125, 45, '#2F6B4F'),
  ],
  bakery: [ground('#FCE5B0'), brick(18, 56, 4, '#D2452F'), brick(18, 37, 3, '#2D6BB4')],
  traders: [
    ground('#2F5D50'),
    hexagon(33, 36, '#E9B44C'),
    hexagon(67, 36, '#8DBF73'),
    hexagon(50, 65, '#DB774A'),
    disc(50, 65, 6, '#FFFFFF'),
  ],
  paris: [
    ground('#22305C'),
    disc(24, 24, 8, '#F7E3A1'),
    shape('52,16 62,80 42,80', '#111936'),
    rect(0, 72, 100, 28, '#111936'),
    rect(12, 56, 18, 20, '#111936'),
    rect(72, 52, 16, 24, '#111936'),
    rect(19, 62, 4, 5, '#F7CE58'),
    rect(78, 59, 4, 5, '#F7CE58'),
  ],
  bouquet: [
    ground('#F6DAD5'),
    flower(27, 52, '#EE9A45'),
    flower(73, 54, '#9869BE'),
    flower(50, 30, '#D2566A'),
  ],
  lighthouse: [
    ground('#F8C9A0'),
    disc(26, 66, 15, '#EE7B4F'),
    rect(0, 68, 100, 32, '#35678C'),
    disc(68, 104, 30, '#3B3A40'),
    shape('63,30 73,30 77,78 59,78', '#FBF7F0'),
    shape('62,46 74,46 75,57 61,57', '#C8402F'),
    rect(63, 22, 10, 8, '#F7CE58'),
    shape('60,22 68,14 76,22', '#C8402F'),
  ],
  tower: [
    ground('#D5E8DC'),
    brick(26, 68, 3, '#1F6F63'),
    brick(34, 49, 2, '#E9B44C'),
    brick(42, 30, 1, '#D2452F'),
  ],
  dice: [ground('#8C3B4A'), die(34, 38, 5), die(66, 66, 3)],
};

export type Scene = keyof typeof SCENES;

async function drawScene(scene: Scene): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1200" height="1200">${SCENES[scene].join('')}</svg>`;
  return new File([await sharp(Buffer.from(svg)).png().toBuffer()], `${scene}.png`);
}

// Drawn as this module loads: once the server is imported, sharp refuses SVG for the whole process.
export const PICTURES = Object.fromEntries(
  await Promise.all(
    Object.keys(SCENES).map(async (scene) => [scene, await drawScene(scene as Scene)]),
  ),
) as Record<Scene, File>;
