import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from './en';
import { fr } from './fr';

const ROOT = join(__dirname, '../../../..');
const NOT_PRODUCT_CODE = /i18n\/(en|fr)\/|\.test\.|\/testing\//;

const read = (pattern) =>
  globSync(pattern, { cwd: ROOT })
    .filter((path) => !NOT_PRODUCT_CODE.test(path.replaceAll('\\', '/')))
    .map((path) => readFileSync(join(ROOT, path), 'utf8'))
    .join('\n');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const captured = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

const app = read('apps/mobile/src/**/*.{ts,tsx}');
const shared = read('{packages/domain,apps/server}/src/**/*.ts');
const [english, french] = [new Map(flatten(en)), new Map(flatten(fr))];
const keys = [...new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, '')))];
const errorCodeOf = (key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1];

// Every quoted text that starts like a key. In a template, `${…}` stands for any part of one.
const mentions = captured(
  app,
  new RegExp(`['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)['"\`]`, 'g'),
).map((text) => ({
  text,
  pattern: new RegExp(`^${text.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}($|\\.)`),
}));

test('both languages have the same keys, with the same values in them', () => {
  // A singular may spell its number out.
  const valuesIn = (text) => new Set(captured(text, /\{\{(?!count)(\w+)/g));
  const shapeOf = (texts) =>
    Object.fromEntries([...texts].map(([key, text]) => [key, valuesIn(text)]));
  expect(shapeOf(french)).toEqual(shapeOf(english));
});

test('every key that the code names exists', () => {
  const missing = mentions.filter(({ pattern }) => !keys.some((key) => pattern.test(key)));
  expect(missing.map(({ text }) => text)).toEqual([]);
});

test('every key is used', () => {
  const words = new Set((app + shared).match(/\w+/g));
  const isUsed = (key) =>
    words.has(errorCodeOf(key)) || mentions.some(({ pattern }) => pattern.test(key));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every refusal and broken rule has one translation', () => {
  const translated = keys.map(errorCodeOf);
  const codes = captured(app + shared, /(\w+)(?=: \[\s*[45]\d\d,\s*['"`])/g).concat(
    captured(app + shared, /\brule\('(\w+)'/g),
  );
  expect(codes).toContain('not_found');
  expect(codes.filter((code) => translated.filter((each) => each === code).length !== 1)).toEqual(
    [],
  );
});

test('French punctuation cannot start a line', () => {
  const isLoose = (text) => / [:;?!»]|« |[^\s][?!»]/.test(text);
  expect([...french].filter(([, text]) => isLoose(text))).toEqual([]);
});
