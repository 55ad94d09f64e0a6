import {subMinutes} from 'date-fns';
import type {
  Leaderboard,
  PointsEntry,
  Post,
  Redemption,
  Reward,
} from '../../src/api/generated';
import type {Phone} from '../browser/Phone';
import {drawDemoPhoto} from '../demo/drawDemoPhoto';
import {overrideProfile, SCENE_TIME} from './historyData';

export const LONG_NAME = 'Alexandria Featherstonehaugh-Montgomery';

const USER_ID = 'sam';

function getTimestamp(minutesAgo: number): string {
  return subMinutes(SCENE_TIME, minutesAgo).toISOString();
}

export const POSTS: Post[] = [
  {
    authorName: 'Priya',
    text: 'A month of meetings on the pad, and this morning the real hills felt easy.',
    imageUrl: `data:image/png;base64,${drawDemoPhoto().toString('base64')}`,
    likeCount: 24,
    likedByMe: true,
  },
  {
    authorName: LONG_NAME,
    text: 'Ten minutes of Pet Mode and the dog now waits by the pad every morning.',
    likeCount: 128_450,
  },
  {authorName: 'Sam', text: 'What speed do you all type at?', reported: true},
].map((post, index) => ({
  id: String(index),
  authorId: post.authorName.toLowerCase(),
  likeCount: 0,
  likedByMe: false,
  reported: false,
  createdAt: getTimestamp(12 + index * 130),
  ...post,
}));

export const LEADERBOARD: Leaderboard = {
  weekStart: '2027-06-14',
  mySteps: 52_310,
  entries: Object.entries({
    Priya: 1_204_880,
    [LONG_NAME]: 88_412,
    Marco: 61_007,
    Sam: 52_310,
    'Maximilian Oberhausen-Lichtenberg': 40_120,
    Lena: 9850,
  }).map(([displayName, steps], index) => ({
    rank: index + 1,
    userId: displayName.toLowerCase(),
    displayName,
    steps,
  })),
};

export const REWARDS: Reward[] = [
  {
    title: 'Belt lubricant',
    description: 'Keeps the belt quiet for six months.',
    cost: 800,
    stock: 12,
  },
  {
    title: 'Floor mat',
    description: 'Protects the floor and cuts noise.',
    cost: 2500,
    stock: 4,
  },
  {
    title: 'Merino walking socks, three pairs in assorted colours',
    description: 'Cushioned at the heel and toe for long days on the pad.',
    cost: 1_250_000,
    stock: 0,
  },
].map(reward => ({...reward, id: reward.title, active: true}));

export const POINTS_ENTRIES: PointsEntry[] = (
  [
    ['workout', 45],
    ['goal', 20],
    ['streak', 10],
    ['refund', 12_500],
    ['redeem', -12_500],
  ] as const
).map(([reason, amount], index) => ({
  id: reason,
  refId: reason,
  reason,
  amount,
  createdAt: getTimestamp(30 + index * 300),
}));

export const REDEMPTIONS: Redemption[] = REWARDS.map(
  ({id, title, cost}, index) => ({
    id,
    rewardId: id,
    rewardTitle: title,
    cost,
    state: (['pending', 'fulfilled', 'rejected'] as const)[index] ?? 'pending',
    createdAt: getTimestamp(index * 9000),
  }),
);

/** Answers every later request to `path`. */
export async function stubResponse(
  phone: Phone,
  path: string,
  json: unknown,
  status = 200,
): Promise<void> {
  await phone.page.route(
    url => url.pathname.endsWith(path),
    route => route.fulfill({json, status}),
  );
}

/** Leaves every later request to `path` pending. */
export async function stallResponse(phone: Phone, path: string): Promise<void> {
  await phone.page.route(
    url => url.pathname.endsWith(path),
    () => {},
  );
}

/** Shows the guest as signed in, so that a scene needs no server. */
export function showAsSignedIn(phone: Phone): Promise<void> {
  return overrideProfile(phone, {isGuest: false, id: USER_ID});
}

/** Refetches what the screen shows, as a reconnection does. */
export async function reconnect(phone: Phone): Promise<void> {
  await phone.setOnline(false);
  await phone.setOnline(true);
}
