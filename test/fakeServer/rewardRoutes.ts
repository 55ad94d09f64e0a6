import type {
  NewRedemption,
  Redemption,
  RedemptionPage,
  RedemptionResult,
  RewardList,
} from '../../src/api/generated';
import {zNewRedemption} from '../../src/api/generated/zod.gen';
import {getPage, parseBody, Refusal, type Route} from './route';
import {getBalance, type Account, type Tables} from './Tables';

function insertRedemption(
  tables: Tables,
  account: Account,
  {id, rewardId, expectedCost}: NewRedemption,
): Redemption {
  const reward = tables.rewards.find(row => row.id === rewardId);
  if (!reward) {
    throw new Refusal(404, {
      code: 'not_found',
      message: 'This reward is no longer available.',
    });
  }
  if (expectedCost !== undefined && expectedCost !== reward.cost) {
    throw new Refusal(400, {
      code: 'invalid_request',
      message: `The cost has changed to ${reward.cost} points. Nothing was spent.`,
      field: 'expectedCost',
    });
  }
  if (getBalance(account) < reward.cost) {
    throw new Refusal(409, {
      code: 'not_enough_points',
      message: 'Not enough points',
    });
  }
  if (reward.stock === 0) {
    throw new Refusal(409, {code: 'out_of_stock', message: 'Out of stock'});
  }
  const {title: rewardTitle, cost} = reward;
  const redemption: Redemption = {
    id,
    rewardId,
    rewardTitle,
    cost,
    state: 'pending',
    createdAt: tables.getTimestamp(),
  };
  reward.stock -= 1;
  tables.addPointsEntry(account, {amount: -cost, reason: 'redeem', refId: id});
  account.redemptions.unshift(redemption);
  return redemption;
}

export const rewardRoutes: Route[] = [
  {
    method: 'GET',
    path: '/rewards',
    handle: ({tables}): RewardList => ({rewards: tables.rewards}),
  },
  {
    method: 'GET',
    path: '/redemptions',
    handle({query}, account): RedemptionPage {
      const {rows, nextCursor} = getPage(account.redemptions, query);
      return {redemptions: rows, nextCursor};
    },
  },
  {
    method: 'POST',
    path: '/redemptions',
    status: 201,
    handle({tables, body}, account): RedemptionResult {
      const request = parseBody(zNewRedemption, body);
      const redemption =
        account.redemptions.find(({id}) => id === request.id) ??
        insertRedemption(tables, account, request);
      return {redemption, balance: getBalance(account)};
    },
  },
];
