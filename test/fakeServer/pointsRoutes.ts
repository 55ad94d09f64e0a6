import type {PointsPage} from '../../src/api/generated';
import type {Route} from './route';
import {getBalance} from './Tables';

const DEFAULT_PAGE_SIZE = 20;

export const pointsRoutes: Route[] = [
  {
    method: 'GET',
    path: '/points',
    handle({query}, account): PointsPage {
      const start = Number(query.cursor ?? 0);
      const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
      return {
        balance: getBalance(account),
        entries: account.ledger.slice(start, end),
        nextCursor: end < account.ledger.length ? String(end) : undefined,
      };
    },
  },
];
