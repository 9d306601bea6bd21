import fc from 'fast-check';
import { inject } from 'vitest';
import { z } from 'zod';

/** A value as JSON text, since the deepest cannot be stringified. Some may rightly be accepted. */
interface BadValue {
  json: string;
  mustRefuse: boolean;
}

const refused = (json: string): BadValue => ({ json, mustRefuse: true });
const doubtful = (value: unknown): BadValue => ({ json: JSON.stringify(value), mustRefuse: false });

const ONE_OF_EACH = {
  string: '"text"',
  number: '7',
  boolean: 'true',
  null: 'null',
  array: '[[]]',
  object: '{"a":1}',
};
const DEPTH = 10_000;
export const DEEP = [
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
];

export const ODD_TEXT = [
  'nul\0byte',
  'half \ud83d pair',
  '\u202eright to left\u200b',
  "'); drop table users; -- %_\\",
  '../../secret\r\nx-injected: 1',
  '__proto__',
  'constructor',
  'ﷺ'.repeat(26),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 3 }), {
    seed: inject('seed'),
    numRuns: inject('effort'),
  }),
];
export const ODD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308];

// The last is slow to normalise: its accents are in the wrong order.
const HUGE_TEXT = [
  'x'.repeat(60_000),
  `a@${'a.'.repeat(30_000)}`,
  `e${'\u0301'.repeat(15_000)}${'\u0323'.repeat(15_000)}`,
];

const optionsOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(optionsOf) ?? [schema];

export const jsonSchemaOf = (schema) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function* badValuesOfType(schema, valid): Generator<BadValue> {
  const types = [schema.type].flat();
  if (types.includes('string')) {
    yield* HUGE_TEXT.map((text) => refused(JSON.stringify(text)));
    yield* ODD_TEXT.map(doubtful);
  }
  if (types.includes('number') || types.includes('integer')) {
    yield refused('1e999');
    yield* ODD_NUMBERS.map(doubtful);
  }
  if (types.includes('array')) {
    yield refused(`[${Array(1000).fill(JSON.stringify(valid?.[0] ?? null))}]`);
    for (const bad of badValues(schema.items, valid?.[0])) yield { ...bad, json: `[${bad.json}]` };
  }
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    const rest = JSON.stringify({ ...valid, [name]: undefined }).slice(1, -1);
    for (const bad of badValues(field, valid?.[name])) {
      yield { ...bad, json: `{"${name}":${bad.json}${rest && ','}${rest}}` };
    }
  }
}

/** Spoils a valid value in one place at a time, in every way that its JSON schema suggests. */
export function* badValues(schema, valid, { isWhole = false } = {}): Generator<BadValue> {
  const options = optionsOf(schema);
  const types = options
    .flatMap(({ type }) => type)
    .map((type) => (type === 'integer' ? 'number' : type));
  for (const [type, json] of Object.entries(ONE_OF_EACH)) {
    // A body of `null` is taken as no body.
    if (!types.includes(type)) yield { json, mustRefuse: !(isWhole && type === 'null') };
  }
  yield refused(DEEP[0]);
  yield { json: DEEP[1], mustRefuse: !types.includes('object') };
  for (const option of options) yield* badValuesOfType(option, valid);
}
