import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {toRequestFailure} from '../../api/RequestError';
import {rewardsApi} from '../../api/rewardsApi';
import {unwrapMutation} from '../../api/serverApi';
import {StoredValue} from '../../storage/StoredValue';
import {getUserKeyPrefix} from '../../storage/userKeys';
import type {TaskContext} from '../TaskContext';

/** `retried` completes an earlier request that had no response. */
export type RedemptionOutcome = 'new' | 'retried';

/** Redeems one reward. A retry spends once, also after a relaunch. */
export class RewardRedeemer {
  /** The id of a request that the server may have stored without responding. */
  private readonly unconfirmedId: StoredValue<string>;

  constructor(
    private readonly context: TaskContext,
    userId: string,
    private readonly rewardId: string,
  ) {
    this.unconfirmedId = new StoredValue(
      context.services.storage,
      `${getUserKeyPrefix(userId)}redemptions/${rewardId}`,
      z.string(),
      '',
    );
  }

  /** The server refuses the request if the reward no longer costs `expectedCost`. */
  async redeem(expectedCost: number): Promise<RedemptionOutcome> {
    const newId = createUuid();
    const id = await this.unconfirmedId.update(storedId => storedId || newId);
    const request = rewardsApi.endpoints.createRedemption.initiate({
      id,
      rewardId: this.rewardId,
      expectedCost,
    });
    try {
      await unwrapMutation(this.context.store.dispatch(request));
    } catch (error) {
      // The refusal of a retry, such as a 429, says nothing about the earlier request.
      if (id === newId && toRequestFailure(error).kind === 'refused') {
        await this.unconfirmedId.remove();
      }
      throw error;
    }
    await this.unconfirmedId.remove();
    return id === newId ? 'new' : 'retried';
  }
}
