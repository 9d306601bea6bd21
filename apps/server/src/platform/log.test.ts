import { expect, test } from 'vitest';
import { describeError } from './log.ts';

test('an error is logged without what it repeats', () => {
  const cause = Object.assign(new Error('550 <ada@example.org> is unknown'), {
    code: 'EENVELOPE',
    rejected: ['ada@example.org'],
  });
  const error = new Error('Bad value: "see you\n    at the fountain"', { cause });
  const logged = JSON.stringify(describeError(error));
  expect(logged).toMatch(/Bad value.*log\.test\.ts.*550.*EENVELOPE/);
  expect(logged).not.toMatch(/ada|fountain/);
});
