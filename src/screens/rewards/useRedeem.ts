import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useCreateRedemptionMutation} from '../../api/rewardsApi';
import {unwrapMutation} from '../../api/serverApi';

/** Returns a function that redeems a reward. Until it succeeds, retries share one id and spend once. */
export function useRedeem(): (rewardId: string) => Promise<void> {
  const [createRedemption] = useCreateRedemptionMutation();
  const [idsByRewardId] = useState(() => new Map<string, string>());
  return async rewardId => {
    const id = idsByRewardId.get(rewardId) ?? createUuid();
    idsByRewardId.set(rewardId, id);
    await unwrapMutation(createRedemption({id, rewardId}));
    idsByRewardId.delete(rewardId);
  };
}
