import {credentialsSchema, resetConfirmationSchema} from './credentials';

const VALID = {email: 'sam@example.com', password: 'long enough'};

test('an e-mail address is trimmed and lowercased', () => {
  const actual = credentialsSchema.parse({
    ...VALID,
    email: ' Sam@Example.COM ',
  });
  expect(actual.email).toBe('sam@example.com');
});

test.each([
  '',
  'sam',
  'sam@',
  '@example.com',
  'sam smith@example.com',
  'rené@example.com',
  'sam@bücher.example',
])('the address "%s" is refused', email => {
  expect(credentialsSchema.safeParse({...VALID, email}).success).toBe(false);
});

test('a password keeps its spaces and letter case', () => {
  const actual = credentialsSchema.parse({...VALID, password: ' Two Words '});
  expect(actual.password).toBe(' Two Words ');
});

test.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['4 emoji', '🚶'.repeat(4), false],
  ['72 bytes', 'é'.repeat(36), true],
  ['73 bytes', 'é'.repeat(36) + 'a', false],
])(
  'a password has 8 characters to 72 bytes: %s',
  (_title, password, expected) => {
    expect(credentialsSchema.safeParse({...VALID, password}).success).toBe(
      expected,
    );
  },
);

test('spaces in a reset code are ignored', () => {
  const actual = resetConfirmationSchema.parse({...VALID, code: ' 012 345 '});
  expect(actual.code).toBe('012345');
});
