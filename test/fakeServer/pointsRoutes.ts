import type {PointsPage} from '../../src/api/generated';
import {getPage, type Route} from './route';
import {getBalance} from './Tables';

export const pointsRoutes: Route[] = [
  {
    method: 'GET',
    path: '/points',
    handle({query}, account): PointsPage {
      const {rows, nextCursor} = getPage(account.ledger, query);
      return {balance: getBalance(account), entries: rows, nextCursor};
    },
  },
];
