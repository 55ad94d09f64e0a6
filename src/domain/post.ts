import {formatDistanceStrict} from 'date-fns';
import {millisecondsInMinute, millisecondsInWeek} from 'date-fns/constants';
import {z} from 'zod';
import {formatCount} from './format';
import {toLocalDate} from './localDate';
import {formatDate} from './periods';

export const MAX_POST_LENGTH = 500;

/** The length that the server counts: Unicode code points after trimming. */
export function countPostLength(text: string): number {
  return [...text.trim()].length;
}

export const postFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a few words to go in your post.')
    .refine(text => countPostLength(text) <= MAX_POST_LENGTH, {
      error: ({input}) =>
        `That’s ${formatCount(countPostLength(String(input)) - MAX_POST_LENGTH, 'character')} too long.`,
    }),
});

/** Keeps a post of hundreds of line breaks from filling the feed. */
export function collapseBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}

/** "Just now", "12 minutes ago", and the date after a week. */
export function formatPostAge(createdAt: string, nowMs: number): string {
  const createdMs = Date.parse(createdAt);
  if (nowMs - createdMs < millisecondsInMinute) {
    return 'Just now';
  }
  return nowMs - createdMs < millisecondsInWeek
    ? formatDistanceStrict(createdMs, nowMs, {
        addSuffix: true,
        roundingMethod: 'floor',
      })
    : formatDate(toLocalDate(createdMs), toLocalDate(nowMs));
}

interface DatedPost {
  id: string;
  createdAt: string;
}

/** Both lists are newest first. A post older than all of `shownPosts` belongs to the next page. */
export function hasUnseenPosts(
  shownPosts: DatedPost[],
  latestPosts: DatedPost[],
): boolean {
  const shownIds = new Set(shownPosts.map(post => post.id));
  const oldestShown = shownPosts.at(-1);
  const oldestShownMs = oldestShown ? Date.parse(oldestShown.createdAt) : 0;
  return latestPosts.some(
    post =>
      !shownIds.has(post.id) && Date.parse(post.createdAt) > oldestShownMs,
  );
}
