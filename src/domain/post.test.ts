import {formatPostAge, hasUnseenPosts, postFormSchema} from './post';

const getError = text =>
  postFormSchema.safeParse({text}).error?.issues[0].message;

test.each([
  ['500 emoji', '🚶'.repeat(500), undefined],
  ['500 letters between spaces', ` ${'a'.repeat(500)}\n`, undefined],
  ['501 emoji', '🚶'.repeat(501), 'That’s 1 character too long.'],
  ['only spaces', ' \n ', 'Write a few words to go in your post.'],
])(
  'a post of %s is checked by code points after trimming',
  (_name, text, expected) => {
    expect(getError(text)).toBe(expected);
  },
);

test.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [12.9, '12 minutes ago'],
  [150, '2 hours ago'],
  [8 * 24 * 60, '9 June'],
])('a post that is %d minutes old reads "%s"', (ageMinutes, expected) => {
  const nowMs = new Date(2027, 5, 17, 12).getTime();
  const createdAt = new Date(nowMs - ageMinutes * 60_000).toISOString();
  expect(formatPostAge(createdAt, nowMs)).toBe(expected);
});

test.each([
  ['a newer post is unseen', [2, 1], [3, 2, 1], true],
  ['a post below the user’s own new post is unseen', [3, 1], [3, 2, 1], true],
  ['the first post of an empty feed is unseen', [], [1], true],
  ['a post of the next page is not unseen', [3, 2], [3, 2, 1], false],
])('%s', (_name, shownDays, latestDays, expected) => {
  const toPost = day => ({
    id: String(day),
    createdAt: `2027-06-0${day}T09:00:00Z`,
  });
  expect(hasUnseenPosts(shownDays.map(toPost), latestDays.map(toPost))).toBe(
    expected,
  );
});
