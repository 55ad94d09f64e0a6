import {useState, type ReactElement, type ReactNode} from 'react';
import type {Reward} from '../../api/generated';
import {
  useListPointsInfiniteQuery,
  useListRewardsQuery,
} from '../../api/rewardsApi';
import {EmptyState} from '../../components/EmptyState';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {ServerList} from '../serverData/ServerList';
import {RedeemDialog} from './RedeemDialog';
import {RewardCard} from './RewardCard';

interface Props {
  userId: string;
  header: ReactNode;
}

export function Catalogue({userId, header}: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const rewards = useListRewardsQuery();
  const points = useListPointsInfiniteQuery();
  const [offer, setOffer] = useState<{reward: Reward; balance: number}>();
  const balance = points.data?.pages[0]?.balance;
  const pointsError = points.isFetchNextPageError ? undefined : points.error;
  return (
    <>
      <ServerList
        subject="the rewards"
        items={rewards.data?.rewards}
        getKey={reward => reward.id}
        renderItem={({item: reward}) => (
          <RewardCard
            reward={reward}
            balance={balance}
            isReadOnly={!isOnline}
            onRedeem={() => setOffer({reward, balance: balance ?? 0})}
          />
        )}
        error={rewards.error ?? pointsError}
        refresh={() => Promise.all([rewards.refetch(), points.refetch()])}
        header={header}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title="No rewards just now"
            message="Keep moving. Your points will be here when new rewards arrive."
          />
        }
      />
      {offer && (
        <RedeemDialog
          reward={
            rewards.data?.rewards.find(({id}) => id === offer.reward.id) ??
            offer.reward
          }
          balance={offer.balance}
          userId={userId}
          onClose={() => setOffer(undefined)}
        />
      )}
    </>
  );
}
