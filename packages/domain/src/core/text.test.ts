import { expect, test } from 'vitest';
import { validate } from './field-errors.ts';
import { text } from './text.ts';

test('accents are composed, and a pile of them is refused', () => {
  const schema = text({ max: 100 });
  expect(validate(schema, 'e\u0301').value).toBe('é');
  expect(validate(schema, `e${'\u0301\u0323'.repeat(20)}`).fields).toEqual({
    _: { code: 'invalid_characters' },
  });
});
