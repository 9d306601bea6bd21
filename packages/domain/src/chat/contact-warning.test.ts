import { expect, test } from 'vitest';
import { looksLikeContactDetails } from './contact-warning.ts';

test.for(['call me 0612345678', '06.12.24.56.78', '(020) 794-60', 'me@example.org'])(
  'warns about %s',
  (text) => {
    expect(looksLikeContactDetails(text)).toBe(true);
  },
);

test.for(['on 12.03.2027', '2027-03-12 at 10', '1000 pieces, 123456', 'meet @ noon'])(
  'lets %s pass',
  (text) => {
    expect(looksLikeContactDetails(text)).toBe(false);
  },
);
