import {randomUUID} from 'node:crypto';
import type {
  BlockedUserList,
  Leaderboard,
  Media,
} from '../../src/api/generated';
import type {DateRange} from '../../src/domain/localDate';
import {getPeriod} from '../../src/domain/periods';
import type {Route} from './route';
import {getPublicName, listWorkouts, type Account} from './Tables';

function sumSteps(account: Account, {from, to}: DateRange): number {
  return listWorkouts(account)
    .filter(
      ({localDate, mode}) =>
        mode !== 'pet' && localDate >= from && localDate <= to,
    )
    .reduce((total, {steps}) => total + steps, 0);
}

export const communityRoutes: Route[] = [
  {
    method: 'POST',
    path: '/media',
    status: 201,
    handle(_request, {unusedMediaUrls}): Media {
      const url = `https://treadle.test/media/${randomUUID()}`;
      unusedMediaUrls.add(url);
      return {url};
    },
  },
  {
    method: 'GET',
    path: '/blocks',
    handle: ({tables}, {blockedUserIds}): BlockedUserList => ({
      users: [...tables.accounts.values()]
        .filter(({user}) => blockedUserIds.has(user.id))
        .map(account => ({
          id: account.user.id,
          displayName: getPublicName(account),
        })),
    }),
  },
  {
    method: 'PUT',
    path: '/blocks/:id',
    handle({id}, {blockedUserIds}) {
      blockedUserIds.add(id);
    },
  },
  {
    method: 'DELETE',
    path: '/blocks/:id',
    handle({id}, {blockedUserIds}) {
      blockedUserIds.delete(id);
    },
  },
  {
    method: 'GET',
    path: '/leaderboard',
    handle({tables, query}, reader): Leaderboard {
      const week = getPeriod('week', String(query.date));
      const entries = [...tables.accounts.values()]
        .filter(({user}) => user.leaderboardOptIn)
        .map(account => ({
          userId: account.user.id,
          displayName: getPublicName(account),
          steps: sumSteps(account, week),
        }))
        .filter(({steps}) => steps > 0)
        .sort((first, second) => second.steps - first.steps)
        .map((entry, index) => ({...entry, rank: index + 1}));
      return {weekStart: week.from, entries, mySteps: sumSteps(reader, week)};
    },
  },
];
