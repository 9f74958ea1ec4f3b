import fc from 'fast-check';

import { emailSchema, newPasswordSchema, normalizeCode } from './fields';

it('trims an address and lower-cases it', () => {
  expect(emailSchema.parse(' Sanne@Example.NL ')).toBe('sanne@example.nl');
});

it.each(['', 'sanne', 'sanne@example', 'sanne@example.', 'san ne@example.nl', 'a@b@example.nl'])(
  'refuses the address "%s"',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it('leaves any password of 8 to 128 code points as it is', () => {
  const passwords = fc.string({ unit: 'binary', minLength: 8, maxLength: 128, size: 'max' });

  fc.assert(
    fc.property(passwords, (password) => newPasswordSchema.parse(password) === password),
    { seed: 1 },
  );
});

it.each(['482913', '482 913', ' 482913\n', '482913 is your code, for 10 minutes'])(
  'finds the code in %j',
  (text) => {
    expect(normalizeCode(text)).toBe('482913');
  },
);
